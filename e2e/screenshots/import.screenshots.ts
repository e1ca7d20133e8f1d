import type { Page } from '@playwright/test'
import { readFileSync } from 'node:fs'
import { encodeWav } from '../../test/support/signals'
import {
  addRecords,
  getButton,
  LONG_TITLE,
  setFreeUsed,
  shareSample,
  VARIANTS,
} from '../support/library'
import {
  captureScreen,
  expect,
  getSamplePath,
  openApp,
  SAMPLE_TITLES,
  test,
} from '../support/preview'

async function pickFiles(page: Page, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser')
  await getButton(page, /^Import(er)?$/).click()
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'audio/mp4',
    }))
  )
}

function readSample(sampleName: keyof typeof SAMPLE_TITLES) {
  return readFileSync(getSamplePath(sampleName))
}

function waitForImports(page: Page) {
  return page.waitForFunction(() => {
    const { importer, jobs } = window.preview.stores
    return (
      importer.store.getState().items.length > 0 &&
      Object.keys(jobs.store.getState()).length === 0
    )
  })
}

/** Opens the sheet on an item that no file backs, and returns when it shows. */
async function showItem(page: Page, code: 'too_long' | null) {
  await page.evaluate((code) => {
    const rejection = code && { code, message: '' }
    const item = {
      recordingId: 'record-0',
      title: 'Council meeting',
      rejection,
    }
    window.preview.stores.importer.store.setState({ items: [item] })
  }, code)
  await expect(page.getByRole('dialog')).toBeVisible()
}

test('copying and analyzing', async ({ page }) => {
  await openApp(page)
  await showItem(page, null)
  await page.evaluate(() =>
    window.preview.stores.jobs.store.setState({
      'record-0/copy': { phase: 'running', progress: 0.35 },
      'record-0/analysis': { phase: 'running', progress: 0.64 },
    })
  )
  await captureScreen(page, 'import-copying')
  await addRecords(page, [
    { status: 'analyzing', durationSec: 10800, channels: 2 },
  ])
  await captureScreen(page, 'import-analyzing')
})

for (const [name, title] of Object.entries({
  noisy: SAMPLE_TITLES.memo,
  'already-clean': SAMPLE_TITLES.podcast,
  'quiet-voice': SAMPLE_TITLES.lecture,
})) {
  test(name, async ({ page }) => {
    await openApp(page)
    await setFreeUsed(page, 2)
    await shareSample(page, title)
    await waitForImports(page)
    await captureScreen(page, `import-${name}`)
  })
}

for (const [name, [fileName, buffer]] of Object.entries<[string, Buffer]>({
  silent: ['Pocket recording.wav', encodeWav([new Float32Array(80000)], 16000)],
  unreadable: ['Agenda.m4a', Buffer.from('1. Opening\n2. Budget\n')],
  damaged: [
    'Council meeting.wav',
    encodeWav([new Float32Array(100)], 16000).subarray(0, 30),
  ],
})) {
  test(name, async ({ page }) => {
    await openApp(page)
    await pickFiles(page, { [fileName]: buffer })
    await waitForImports(page)
    await captureScreen(page, `import-${name}`)
  })
}

test('too long', async ({ page }) => {
  await openApp(page)
  await showItem(page, 'too_long')
  await captureScreen(page, 'import-too-long')
})

test('not enough storage', async ({ page }) => {
  await openApp(page)
  await shareSample(page, SAMPLE_TITLES.memo)
  await waitForImports(page)
  await page.evaluate(() => (window.preview.freeBytes = 20_000_000))
  await getButton(page, 'Clean').click()
  await captureScreen(page, 'import-storage-to-clean')
  await getButton(page, 'Close').click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await shareSample(page, SAMPLE_TITLES.memo)
  await captureScreen(page, 'import-storage-to-copy')
})

test('limit reached', async ({ page }) => {
  await openApp(page)
  await setFreeUsed(page, 10)
  await shareSample(page, SAMPLE_TITLES.memo)
  await waitForImports(page)
  await captureScreen(page, 'import-limit-reached')
})

test('picker failure', async ({ page }) => {
  await openApp(page)
  await page.evaluate(() => {
    window.preview.stores.services.filePicker.pickAudioFiles = () =>
      Promise.reject(new Error('provider failed'))
  })
  await getButton(page, 'Import').click()
  await captureScreen(page, 'import-picker-failure')
})

for (const [variant, options] of Object.entries({ phone: {}, ...VARIANTS })) {
  test(`one file and several, ${variant}`, async ({ page }) => {
    await openApp(page, options)
    await pickFiles(page, { [`${LONG_TITLE}.m4a`]: readSample('memo') })
    await waitForImports(page)
    await captureScreen(page, `import-long-title-${variant}`)
    await getButton(page, /^(Close|Fermer)$/).click()
    await pickFiles(page, {
      'Café notes.m4a': readSample('memo'),
      'Podcast intro.m4a': readSample('podcast'),
      'Agenda.m4a': Buffer.from('1. Opening\n2. Budget\n'),
      'Station platform.m4a': readSample('memo'),
    })
    await waitForImports(page)
    await captureScreen(page, `import-several-${variant}`)
  })
}

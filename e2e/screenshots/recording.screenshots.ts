import type { Page } from '@playwright/test'
import {
  addWavFile,
  moveOverWaveform,
  openRecording,
  seekTo,
} from '../support/playback'
import {
  addSample,
  captureScreen,
  openApp,
  SAMPLE_TITLES,
  test,
  type AppOptions,
} from '../support/preview'

const LONG_TITLE =
  'Thermodynamics and statistical mechanics, week 6, recorded from the back row'

async function openSample(
  page: Page,
  title: string,
  { isCleaned = false, ...options }: AppOptions & { isCleaned?: boolean } = {}
) {
  await openApp(page, options)
  const recordingId = await addSample(page, title, { isCleaned })
  await openRecording(page, title)
  return recordingId
}

/** Puts the stored record into a state that is slow or hard to reach. */
function changeRecording(page: Page, recordingId: string, changes: object) {
  return page.evaluate(
    ({ recordingId, changes }) =>
      window.preview.stores.library.store.setState(({ recordings }) => ({
        recordings: {
          ...recordings,
          [recordingId]: { ...recordings[recordingId], ...changes },
        },
      })),
    { recordingId, changes }
  )
}

function showJob(page: Page, recordingId: string, kind: string, job: object) {
  return page.evaluate(
    ({ recordingId, kind, job }) => {
      const { jobs, cleaner } = window.preview.stores
      jobs.store.setState({ [`${recordingId}/${kind}`]: job })
      cleaner.store.setState({
        [recordingId]: { elapsedSec: 51, remainingSec: 70 },
      })
    },
    { recordingId, kind, job }
  )
}

async function showCleaning(page: Page, recordingId: string, phase: string) {
  await changeRecording(page, recordingId, {
    cleaningRequest: { method: 'spectral', requestedAt: '' },
  })
  const progress = phase === 'waiting' ? 0 : 0.42
  await showJob(page, recordingId, 'cleaning', { phase, progress })
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click()
}

test('verdicts', async ({ page }) => {
  await openSample(page, SAMPLE_TITLES.podcast)
  await captureScreen(page, 'recording-already-clean')

  await openSample(page, SAMPLE_TITLES.lecture)
  await captureScreen(page, 'recording-quiet-voice')

  await pressButton(page, 'Back')
  await addWavFile(page, 'Voice memo', new Float32Array(80_000), 8000)
  await openRecording(page, 'Voice memo')
  await captureScreen(page, 'recording-silent')
})

test('before and during cleaning', async ({ page }) => {
  const recordingId = await openSample(page, SAMPLE_TITLES.memo)
  await seekTo(page, 3)
  await captureScreen(page, 'recording-ready')

  await page.evaluate(() => (window.preview.freeBytes = 20_000_000))
  await pressButton(page, 'Clean')
  await captureScreen(page, 'recording-storage-full')

  for (const phase of ['waiting', 'paused', 'running']) {
    await showCleaning(page, recordingId, phase)
    await captureScreen(page, `recording-cleaning-${phase}`)
  }
  await pressButton(page, 'Cancel cleaning')
  await captureScreen(page, 'recording-cancel-cleaning')
  await pressButton(page, 'Keep cleaning')

  await changeRecording(page, recordingId, {
    cleaningRequest: null,
    failure: { code: 'unknown', method: 'spectral' },
  })
  await captureScreen(page, 'recording-cleaning-failed')

  await changeRecording(page, recordingId, { analysis: null, failure: null })
  await showJob(page, recordingId, 'analysis', { progress: 0.6 })
  await captureScreen(page, 'recording-analyzing')

  await changeRecording(page, recordingId, {
    failure: { code: 'corrupt_audio' },
  })
  await captureScreen(page, 'recording-analysis-failed')
})

test('after cleaning', async ({ page }) => {
  const recordingId = await openSample(page, SAMPLE_TITLES.interview, {
    isCleaned: true,
  })
  await seekTo(page, 40)
  for (const version of ['Original', 'Removed', 'Cleaned']) {
    await page.getByRole('radio', { name: version }).click()
    await captureScreen(page, `recording-${version.toLowerCase()}`)
  }

  await moveOverWaveform(page, 0.4)
  await page.mouse.down()
  await moveOverWaveform(page, 0.7)
  await captureScreen(page, 'recording-scrub')
  await page.mouse.up()

  await pressButton(page, 'Playback speed, 1×')
  await captureScreen(page, 'recording-speed-menu')
  await page.getByRole('menuitem', { name: '1.25×' }).click()
  await pressButton(page, 'More actions')
  await captureScreen(page, 'recording-menu')
  await page.mouse.click(20, 700)

  await pressButton(page, 'Adjust cleanup')
  await captureScreen(page, 'recording-adjust')
  await pressButton(page, 'Done')

  await showCleaning(page, recordingId, 'running')
  await captureScreen(page, 'recording-cleaning-again')
  await changeRecording(page, recordingId, {
    cleaningRequest: null,
    failure: { code: 'storage_full', shortfallBytes: 4e8, method: 'spectral' },
  })
  await captureScreen(page, 'recording-cleaning-again-failed')

  const { method } = await page.evaluate(
    (id) => window.preview.stores.library.getRecording(id).cleanup,
    recordingId
  )
  await changeRecording(page, recordingId, {
    failure: null,
    cleanup: { method, strength: 'light', suggestedStrength: 'light' },
  })
  await captureScreen(page, 'recording-strength-lowered')

  await page.evaluate(() => {
    const { cleaner } = window.preview.stores
    cleaner.methods.splice(0, cleaner.methods.length, 'spectral')
  })
  await changeRecording(page, recordingId, {
    cleanup: {
      method: 'spectral',
      strength: 'max',
      suggestedStrength: 'light',
    },
  })
  await pressButton(page, 'Play')
  await page.evaluate(async (id) => {
    const { fileStorage } = window.preview.stores.services
    await fileStorage.deletePath(fileStorage.getDataUri(`recordings/${id}`))
  }, recordingId)
  await page.getByText('Playback stopped').waitFor()
  await captureScreen(page, 'recording-playback-failed')
  await pressButton(page, 'Adjust cleanup')
  await captureScreen(page, 'recording-adjust-spectral-only')
})

const VARIANTS: [string, AppOptions][] = [
  ['small', { device: 'small' }],
  ['small-french', { device: 'small', language: 'fr-FR' }],
  ['french', { language: 'fr-FR' }],
  ['landscape', { device: 'landscape' }],
  ['tablet', { device: 'tablet' }],
  ['tablet-landscape', { device: 'tabletLandscape' }],
]

for (const [name, options] of VARIANTS) {
  test(`${name} window`, async ({ page }) => {
    const recordingId = await openSample(page, SAMPLE_TITLES.memo, options)
    await captureScreen(page, `recording-${name}-ready`)

    await page.evaluate(async (id) => {
      const { cleaner, transcription } = window.preview.stores
      await (
        await cleaner.startCleaning(id)
      ).completion
      window.preview.fakes.speechModelProvider.installedLanguages = [
        'en-US',
        'fr-FR',
      ]
      const target = { recordingId: id, version: 'cleaned' } as const
      await (
        await transcription.startTranscription(target)
      ).completion
    }, recordingId)
    await seekTo(page, 4)
    await captureScreen(page, `recording-${name}-cleaned`)

    await page
      .getByRole('button', { name: /^(Adjust|Ajuster)/ })
      .first()
      .click()
    await captureScreen(page, `recording-${name}-adjust`)
    await page.getByRole('button', { name: /^(Done|Terminé)/ }).click()

    await changeRecording(page, recordingId, {
      title: LONG_TITLE,
      durationSec: 10_800,
    })
    await seekTo(page, 6_520)
    await showCleaning(page, recordingId, 'running')
    await page.getByRole('radio').nth(2).click()
    await captureScreen(page, `recording-${name}-long`)
  })
}

import type { Page } from '@playwright/test'
import { seekTo } from '../support/playback'
import {
  captureScreen,
  expect,
  SAMPLE_TITLES,
  test,
  type AppOptions,
} from '../support/preview'
import {
  getButton,
  openSample,
  scrollTranscript,
  selectVersion,
  setSpeechModel,
  setTranscriber,
} from '../support/transcription'

async function captureText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).first()).toBeVisible()
  await captureScreen(page, name)
}

function pausePlayback(page: Page) {
  return page.evaluate(() => window.preview.stores.player.pause())
}

for (const device of ['iphone', 'small', 'tabletLandscape'] as const) {
  test(`speech model dialog on ${device}`, async ({ page }) => {
    const capture = (text: string | RegExp, state: string) =>
      captureText(page, text, `speech-model-${state}-${device}`)
    const press = (name: string | RegExp) =>
      page.getByRole('dialog').getByRole('button', { name }).click()
    await page.clock.install()
    await openSample(page, { device, title: SAMPLE_TITLES.memo })

    await getButton(page, 'Transcribe').click()
    await capture('Download speech model', 'consent')
    await press(/^Language/)
    await capture('Transcription language', 'language')
    await page.getByRole('radio', { name: /Same as the device/ }).click()

    await setSpeechModel(page, { downloadOutcome: 'failed' })
    await press('Download')
    await capture('The download failed', 'failed')
    await setSpeechModel(page, { downloadOutcome: 'refused' })
    await press('Download')
    await capture('The download was refused', 'refused')
    await setSpeechModel(page, { downloadOutcome: 'stalled' })
    await press('Download')
    await capture('40%', 'downloading')
    await page.clock.fastForward(30_000)
    await capture('The download has stalled', 'stalled')
    await setSpeechModel(page, { downloadOutcome: 'scheduled' })
    await press('Retry')
    await capture('Download scheduled', 'scheduled')
    await press('Close')

    await page.evaluate(
      () => (window.preview.fakes.networkState.isOnline = false)
    )
    await getButton(page, 'Transcribe').click()
    await capture('You’re offline', 'offline')
    await press('Close')

    await setSpeechModel(page, { installedLanguages: ['en-US'] })
    await setTranscriber(page, {
      permissionStatus: 'undetermined',
      permissionAnswer: 'denied',
    })
    await getButton(page, 'Transcribe').click()
    await capture('One permission first', 'permission')
    await press('Continue')
    await capture('Permission needed', 'permission-denied')
    await press('Cancel')

    await setSpeechModel(page, { supportedLanguages: ['fr-FR'] })
    await getButton(page, 'Transcribe').click()
    await capture('Choose a language', 'unsupported-language')
    await press('Cancel')

    await setSpeechModel(page, { supportedLanguages: [] })
    await getButton(page, 'Transcribe').click()
    await press('Close')
    await scrollTranscript(page, 300)
    await captureText(
      page,
      /not available on this device/,
      `transcript-unsupported-device-${device}`
    )
  })

  test(`making a transcript on ${device}`, async ({ page }) => {
    async function capture(text: string | RegExp, state: string) {
      if (device === 'small') await scrollTranscript(page, 220)
      await captureText(page, text, `transcript-${state}-${device}`)
      if (device === 'small') await scrollTranscript(page, -1000)
    }
    const recordingId = await openSample(page, { device })
    await setSpeechModel(page, { installedLanguages: ['en-US'] })
    await capture(/as text/, 'none')

    await setTranscriber(page, { delayMs: 6000 })
    await getButton(page, 'Transcribe').click()
    await capture(/Text appears here/, 'starting')
    await capture('How long have you been', 'running')
    await setTranscriber(page, { delayMs: 0, errorCode: 'recognition_failed' })
    await capture(/transcript stopped/, 'failed')
    await setTranscriber(page, { errorCode: null })
    await getButton(page, 'Retry').click()
    await capture('Transcribe Original too', 'done')

    await page.evaluate(
      (id) => window.preview.stores.cleaner.setStrength(id, 'light'),
      recordingId
    )
    await capture(/earlier cleanup setting/, 'stale')
    await selectVersion(page, 'Removed')
    await capture(/has no transcript/, 'removed')

    await page.evaluate(
      () => void (window.preview.fakes.transcriber.recognizeChunk = () => [])
    )
    await selectVersion(page, 'Original')
    await getButton(page, 'Transcribe').click()
    await capture(/No speech was found/, 'no-speech')
    await getButton(page, 'Transcribe again').click()
    await captureText(
      page,
      'Ready to transcribe',
      `speech-model-ready-${device}`
    )
  })
}

const READING_SETUPS: Record<string, AppOptions> = {
  iphone: {},
  small: { device: 'small' },
  landscape: { device: 'landscape' },
  tablet: { device: 'tablet' },
  tabletLandscape: { device: 'tabletLandscape' },
  french: { device: 'small', language: 'fr-FR' },
}

for (const [name, options] of Object.entries(READING_SETUPS)) {
  test(`reading two transcripts on ${name}`, async ({ page }) => {
    await openSample(page, { ...options, versions: ['original', 'cleaned'] })
    await seekTo(page, 18)
    await captureText(page, /\d diff.rences/, `transcript-compared-${name}`)

    await seekTo(page, 15)
    await getButton(page, /\d diff.rences/).click()
    await pausePlayback(page)
    await captureText(page, 'trans top', `transcript-difference-${name}`)
    await getButton(page, /Close differences|Fermer les différences/).click()

    await getButton(page, /Search the transcript|Rechercher dans/).click()
    await page.keyboard.type('every')
    await captureText(page, /^1 (of|sur) 3$/, `transcript-search-${name}`)
    await getButton(page, /Close search|Fermer la recherche/).click()

    await getButton(page, /^(Play|Lire|Lecture)$/).dispatchEvent('click')
    await expect(async () => {
      await scrollTranscript(page, 3000)
      await expect(
        page.getByText(/Back to playback|Revenir à la lecture/)
      ).toBeVisible({ timeout: 500 })
    }).toPass()
    await getButton(page, /Copy transcript|Copier la transcription/).click()
    await captureScreen(page, `transcript-end-${name}`)

    await getButton(page, /Export transcript|Exporter la transcription/).click()
    await captureText(page, /\(SRT\)/, `transcript-export-${name}`)
  })
}

test('the end of a 3-hour transcript', async ({ page }) => {
  const recordingId = await openSample(page, {
    title: SAMPLE_TITLES.memo,
    versions: ['cleaned'],
  })
  await expect(getButton(page, 'Copy transcript')).toBeEnabled()

  // No sample is this long, so the stores are set directly.
  await page.evaluate((id) => {
    const { library, transcription, player } = window.preview.stores
    const transcripts = structuredClone(transcription.store.getState()[id])
    for (const segment of transcripts.cleaned.finished.segments) {
      segment.startMs += 10_785_000
      segment.endMs += 10_785_000
    }
    transcription.store.setState({ [id]: transcripts })
    library.store.setState(({ recordings }) => ({
      recordings: { [id]: { ...recordings[id], durationSec: 10_800 } },
    }))
    player.store.setState({ positionSec: 10_790 })
  }, recordingId)

  await captureText(page, '2:59:49', 'transcript-three-hours')
})

/** `npm run bench -- preview`: times each feature from its tap to its result. */
import { expect, test, type Page } from '@playwright/test'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { writeLoopedInput } from '../bench/features/inputs'
import { getExportButton, getFormatOption } from './support/export'
import { moveOverWaveform, waitForWaveform } from './support/playback'
import { openApp } from './support/preview'
import {
  getButton,
  selectVersion,
  setSpeechModel,
  setTranscriber,
} from './support/transcription'

/** Waits until the player's position has moved past `fraction` of the recording. */
function waitForPlayback(page: Page, fraction: number) {
  return page.waitForFunction((minFraction) => {
    const { player, library } = window.preview.stores
    const { recordingId, positionSec } = player.store.getState()
    return (
      positionSec > minFraction * library.getRecording(recordingId).durationSec
    )
  }, fraction)
}

async function measureFeatures(page: Page, inputPath: string) {
  const durationsMs: Record<string, number> = {}
  async function runStep(name: string, run: () => Promise<unknown>) {
    const startMs = performance.now()
    await run()
    durationsMs[name] = Math.round(performance.now() - startMs)
  }

  await openApp(page)
  await page.evaluate(() => window.preview.stores.premium.buy())
  await setSpeechModel(page, { installedLanguages: ['en-US'] })
  await setTranscriber(page, { delayMs: 0 })

  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Import').click()
  await runStep('import and analysis', async () => {
    await (await fileChooser).setFiles(inputPath)
    await getButton(page, 'Clean').waitFor()
  })
  await runStep('cleaning', async () => {
    await getButton(page, 'Clean').click()
    await page.getByRole('radio', { name: 'Cleaned', checked: true }).waitFor()
  })
  await getButton(page, 'Back').click()
  await runStep('open, with waveform', async () => {
    await page.getByText('Cleaned', { exact: true }).first().click()
    await waitForWaveform(page)
  })
  await runStep('play, to the end of the first 100 ms', async () => {
    await getButton(page, 'Play').click()
    await waitForPlayback(page, 0)
  })
  await moveOverWaveform(page, 0.5)
  await runStep('seek', async () => {
    await page.mouse.down()
    await page.mouse.up()
    await waitForPlayback(page, 0.49)
  })
  await runStep('version switch', () => selectVersion(page, 'Original'))
  await getButton(page, 'Pause').click()
  await runStep('transcription, fake recognizer', async () => {
    await getButton(page, 'Transcribe').click()
    await page
      .getByRole('button', { name: 'Copy transcript', disabled: false })
      .waitFor()
  })
  await getButton(page, 'Export audio').click()
  await getFormatOption(page, 'WAV').click()
  await runStep('export WAV', async () => {
    const download = page.waitForEvent('download')
    await getExportButton(page).click()
    await (await download).cancel()
  })
  return durationsMs
}

for (const durationSec of [10, 10_800]) {
  test(`${durationSec} s of 48 kHz stereo M4A`, async ({
    playwright,
    launchOptions,
    baseURL,
  }) => {
    const directory = mkdtempSync(join(tmpdir(), 'stillvoice-bench-'))
    // A default context keeps its files in memory.
    const context = await playwright.chromium.launchPersistentContext(
      join(directory, 'profile'),
      { ...launchOptions, baseURL }
    )
    try {
      const page = await context.newPage()
      console.table(
        await measureFeatures(page, writeLoopedInput(directory, durationSec))
      )
      await expect(page.getByRole('dialog')).toBeHidden()
    } finally {
      await context.close()
      rmSync(directory, { recursive: true })
    }
  })
}

import type { Page } from '@playwright/test'
import {
  addWavFile,
  capturePlayedSamples,
  getPositionSec,
  moveOverWaveform,
  openRecording,
  readStoredSamples,
  recordPlayedSamples,
  seekTo,
} from './support/playback'
import {
  addSample,
  expect,
  getSamplePath,
  openApp,
  SAMPLE_TITLES,
  test,
} from './support/preview'

const SAMPLE_RATE = 48_000

/** Returns the index at which `excerpt` occurs in `samples`, or -1. */
function findExcerpt(samples: number[], excerpt: number[]) {
  return samples.findIndex((_, startIndex) =>
    excerpt.every(
      (sample, index) => Math.abs(sample - samples[startIndex + index]) < 1e-5
    )
  )
}

function waitForPosition(page: Page, positionSec: number) {
  return page.waitForFunction(
    (seconds) =>
      window.preview.stores.player.store.getState().positionSec >= seconds,
    positionSec
  )
}

async function openMemo(page: Page) {
  await openApp(page)
  const recordingId = await addSample(page, SAMPLE_TITLES.memo)
  await openRecording(page, SAMPLE_TITLES.memo)
  return page.evaluate(
    (id) => window.preview.stores.library.getRecording(id).durationSec,
    recordingId
  )
}

test('an imported M4A is cleaned, and switches to Removed at 1:20', async ({
  page,
}) => {
  await recordPlayedSamples(page)
  await openApp(page)
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Import' }).first().click()
  await (await fileChooser).setFiles(getSamplePath('interview'))
  await page.getByRole('button', { name: 'Clean', exact: true }).click()
  await expect(page.getByRole('radio', { name: 'Cleaned' })).toBeChecked({
    timeout: 150_000,
  })
  const range = { startFrame: 78 * SAMPLE_RATE, frameCount: 10 * SAMPLE_RATE }
  const cleaned = await readStoredSamples(page, 'cleaned', range)
  const removed = await readStoredSamples(page, 'removed', range)
  await seekTo(page, 78)
  await page.getByRole('button', { name: 'Play', exact: true }).click()
  await waitForPosition(page, 78.5)

  const samplesBefore = await capturePlayedSamples(page, SAMPLE_RATE / 4)
  await waitForPosition(page, 80)
  await page.getByRole('radio', { name: 'Removed' }).click()
  const switchSec = await getPositionSec(page)
  await waitForPosition(page, switchSec + 1)
  const samplesAfter = await capturePlayedSamples(page, SAMPLE_RATE / 4)

  const playedAfterSec = 78 + findExcerpt(removed, samplesAfter) / SAMPLE_RATE
  expect(findExcerpt(cleaned, samplesBefore)).toBeGreaterThan(0)
  expect(findExcerpt(cleaned, samplesAfter)).toBe(-1)
  expect(playedAfterSec).toBeGreaterThan(switchSec)
  expect(playedAfterSec).toBeLessThan(await getPositionSec(page))
  await expect(page.getByText('the cleanup took too much')).toBeVisible()
})

for (const speedLabel of ['0.75×', '2×']) {
  test(`a 440 Hz tone keeps its pitch at ${speedLabel}`, async ({ page }) => {
    const tone = Float32Array.from(
      { length: 30 * SAMPLE_RATE },
      (_, index) => 0.5 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE)
    )
    await recordPlayedSamples(page)
    await openApp(page)
    await addWavFile(page, 'Tone', tone, SAMPLE_RATE)
    await openRecording(page, 'Tone')

    await page.getByRole('button', { name: 'Play', exact: true }).click()
    await page.getByRole('button', { name: 'Playback speed' }).click()
    await page.getByRole('menuitem', { name: speedLabel }).click()
    await page.getByRole('button', { name: speedLabel }).waitFor()
    await waitForPosition(page, (await getPositionSec(page)) + 1)
    const samples = await capturePlayedSamples(page, SAMPLE_RATE)

    const cycleCount = samples.filter(
      (sample, index) => sample >= 0 && samples[index - 1] < 0
    ).length
    expect(Math.abs(cycleCount - 440)).toBeLessThanOrEqual(5)
  })
}

test('dragging the waveform seeks on release', async ({ page }) => {
  const durationSec = await openMemo(page)

  await moveOverWaveform(page, 0.2)
  await page.mouse.down()
  await moveOverWaveform(page, 0.75)
  expect(await getPositionSec(page)).toBe(0)
  await page.mouse.up()

  await expect
    .poll(() => getPositionSec(page))
    .toBeCloseTo(0.75 * durationSec, 0)
})

test('tapping the waveform seeks', async ({ page }) => {
  const durationSec = await openMemo(page)

  await page.getByRole('slider').click()

  await expect.poll(() => getPositionSec(page)).toBeCloseTo(durationSec / 2, 0)
})

test('playback reaches the end and stops', async ({ page }) => {
  const durationSec = await openMemo(page)
  await seekTo(page, durationSec - 1)

  await page.getByRole('button', { name: 'Play', exact: true }).click()
  await waitForPosition(page, durationSec)

  await expect(
    page.getByRole('button', { name: 'Play', exact: true })
  ).toBeVisible()
})

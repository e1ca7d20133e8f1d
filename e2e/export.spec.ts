import type { Page } from '@playwright/test'
import { measureWithEbur128, probeStream } from '../test/model/exportSupport'
import {
  getExportButton,
  getFormatOption,
  holdExport,
  openExportSheet,
} from './support/export'
import { expect, SAMPLE_TITLES, test } from './support/preview'

async function downloadExport(page: Page) {
  const downloadEvent = page.waitForEvent('download')
  await getExportButton(page).click()
  const download = await downloadEvent
  return { fileName: download.suggestedFilename(), path: await download.path() }
}

function getSourceFormat(page: Page, recordingId: string) {
  return page.evaluate((id) => {
    const { sampleRate, channels, analysis } =
      window.preview.stores.library.getRecording(id)!
    return {
      sampleRate,
      channelCount: channels,
      frameCount: analysis!.frameCount,
    }
  }, recordingId)
}

for (const { name, codec } of [
  { name: 'M4A', codec: 'aac' },
  { name: 'WAV', codec: 'pcm_s24le' },
  { name: 'AIFF', codec: 'pcm_s24be' },
]) {
  test(`${name} downloads with the title, rate, channels and length of the recording`, async ({
    page,
  }) => {
    const recordingId = await openExportSheet(page, {
      hasPremium: name !== 'M4A',
    })
    await getFormatOption(page, name).click()

    const { fileName, path } = await downloadExport(page)

    expect(fileName).toBe(`${SAMPLE_TITLES.memo}.${name.toLowerCase()}`)
    expect(probeStream(path)).toMatchObject({
      codec,
      ...(await getSourceFormat(page, recordingId)),
    })
  })
}

test('a faint lecture is normalized to -16 LUFS', async ({ page }) => {
  await openExportSheet(page, {
    title: SAMPLE_TITLES.lecture,
    isCleaned: false,
  })
  await page.getByRole('switch', { name: 'Normalize loudness' }).click()

  const { path } = await downloadExport(page)

  const { loudnessLufs, truePeakDbfs } = measureWithEbur128(path)
  expect(Math.abs(loudnessLufs + 16)).toBeLessThanOrEqual(1)
  expect(truePeakDbfs).toBeLessThanOrEqual(-1)
})

test('buying Premium from a locked row continues to that export', async ({
  page,
}) => {
  await openExportSheet(page)
  await getFormatOption(page, 'WAV').click()
  await page.getByRole('button', { name: /^Buy/ }).click()
  await page.getByRole('button', { name: 'Continue' }).click()
  await expect(getFormatOption(page, 'WAV')).toBeChecked()

  const { path } = await downloadExport(page)

  expect(probeStream(path).codec).toBe('pcm_s24le')
})

test('cancelling an M4A export leaves no file', async ({ page }) => {
  const recordingId = await openExportSheet(page)
  const resumeExport = await holdExport(page, recordingId, 0.3)
  await getExportButton(page).click()
  await expect(
    page.getByRole('progressbar', { name: 'Exporting M4A' })
  ).toHaveAttribute('aria-valuenow', /^[3-9]\d$/)

  await page.getByRole('button', { name: 'Cancel' }).click()
  await resumeExport()

  await expect(getExportButton(page)).toBeVisible()
  const cacheBytes = await page.evaluate(() => {
    const { fileStorage } = window.preview.stores.services
    return fileStorage.getDirectorySize(fileStorage.getCacheUri('exports'))
  })
  expect(cacheBytes).toBe(0)
})

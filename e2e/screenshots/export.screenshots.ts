import type { Page } from '@playwright/test'
import {
  getExportButton,
  getFormatOption,
  holdExport,
  openExportSheet,
} from '../support/export'
import { captureScreen, expect, test } from '../support/preview'

const VARIANTS = [
  { name: 'iphone', device: 'iphone', language: 'en-US' },
  { name: 'small', device: 'small', language: 'en-US' },
  { name: 'small-french', device: 'small', language: 'fr-FR' },
  { name: 'landscape', device: 'landscape', language: 'en-US' },
  { name: 'tablet', device: 'tabletLandscape', language: 'en-US' },
] as const

/** Changes only the record, from which the sheet plans its formats. */
function declareThreeHoursAt96kHz(page: Page, recordingId: string) {
  return page.evaluate(
    (id) =>
      window.preview.stores.library.updateRecording(id, ({ analysis }) => ({
        durationSec: 10_800,
        sampleRate: 96000,
        analysis: analysis && { ...analysis, frameCount: 10_800 * 96000 },
      })),
    recordingId
  )
}

for (const { name, ...appOptions } of VARIANTS) {
  test(`Export sheet, ${name}`, async ({ page }) => {
    const capture = (state: string) =>
      captureScreen(page, `export-${state}-${name}`)
    const recordingId = await openExportSheet(page, appOptions)
    await capture('free')

    await page.evaluate(() => window.preview.stores.premium.buy())
    await getFormatOption(page, 'WAV').click()
    await page.getByRole('switch').click()
    await capture('premium')

    const resumeExport = await holdExport(page, recordingId, 0.4)
    await getExportButton(page).click()
    await expect(
      page.getByRole('dialog').getByRole('progressbar')
    ).toHaveAttribute('aria-valuenow', /^[4-9]\d$/)
    await capture('progress')

    await page.evaluate(() => {
      window.preview.stores.services.shareSheet.shareFile = () =>
        Promise.reject(new Error('share sheet is unavailable'))
    })
    await resumeExport()
    await getExportButton(page).waitFor()
    await capture('failed')

    await page.evaluate(() => (window.preview.freeBytes = 40_000_000))
    await getExportButton(page).click()
    await capture('storage')

    await declareThreeHoursAt96kHz(page, recordingId)
    await getFormatOption(page, 'M4A').click()
    await capture('resampled')

    await getFormatOption(page, 'AIFF').click()
    await capture('too-large')
  })
}

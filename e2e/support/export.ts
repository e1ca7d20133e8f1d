import type { Page } from '@playwright/test'
import { addSample, openApp, SAMPLE_TITLES, type AppOptions } from './preview'

interface ExportSheetOptions extends AppOptions {
  title?: string
  isCleaned?: boolean
  hasPremium?: boolean
}

export function getFormatOption(page: Page, name: string) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) })
}

export function getExportButton(page: Page) {
  return page.getByRole('dialog').getByRole('button', { name: /^Export/ })
}

/** Opens the Export sheet of a sample, and returns the recording's id. */
export async function openExportSheet(
  page: Page,
  {
    title = SAMPLE_TITLES.memo,
    isCleaned = true,
    hasPremium = false,
    ...appOptions
  }: ExportSheetOptions = {}
) {
  await openApp(page, appOptions)
  const recordingId = await addSample(page, title, { isCleaned })
  if (hasPremium) await page.evaluate(() => window.preview.stores.premium.buy())
  await page.getByText(title).click()
  await page
    .getByRole('button', { name: /^Export audio|^Exporter l’audio/ })
    .click()
  await getFormatOption(page, 'M4A').waitFor()
  return recordingId
}

/** Holds the export once it has passed `progress`; the result resumes it. */
export async function holdExport(
  page: Page,
  recordingId: string,
  progress: number
) {
  const hold = await page.evaluateHandle(
    ({ recordingId, progress }) => {
      const { services, jobs } = window.preview.stores
      const { runGraph } = services.inferenceRuntime
      const { promise, resolve } = Promise.withResolvers<void>()
      services.inferenceRuntime.runGraph = async (graphName, inputs) => {
        const job = jobs.getJob(recordingId, 'export')
        if (job && job.progress >= progress) await promise
        return runGraph(graphName, inputs)
      }
      return { resolve }
    },
    { recordingId, progress }
  )
  return () => hold.evaluate(({ resolve }) => resolve())
}

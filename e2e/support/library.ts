import type { Page } from '@playwright/test'
import type { Recording } from '@/features/recordings/recording'
import type { AppOptions } from './preview'

const DAY_MS = 24 * 60 * 60 * 1000

export const LONG_TITLE =
  'Interview with the deputy mayor about the new tram line, second part, unedited'

/** The windows and languages in which the main states are captured. */
export const VARIANTS: Record<string, AppOptions> = {
  small: { device: 'small' },
  landscape: { device: 'landscape' },
  tablet: { device: 'tablet' },
  'tablet-landscape': { device: 'tabletLandscape' },
  french: { language: 'fr-FR' },
  'small-french': { device: 'small', language: 'fr-FR' },
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title},` })
}

export async function swipeRowLeft(page: Page, title: string) {
  const { x, y, width, height } = (await getRow(page, title).boundingBox())!
  await page.mouse.move(x + width - 40, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 })
  await page.mouse.up()
}

export function pressRowLong(page: Page, title: string) {
  return getRow(page, title).click({ delay: 900 })
}

/** Adds records that have no audio: enough for a list, but not to be opened. */
export function addRecords(
  page: Page,
  records: (Partial<Recording> & { ageDays?: number })[]
) {
  const recordings = records.map(
    ({ ageDays = 0, ...fields }, index): Recording => ({
      id: `record-${index}`,
      title: `Recording ${index + 1}`,
      importedAt: new Date(
        Date.now() - ageDays * DAY_MS - index * 1000
      ).toISOString(),
      sourceFileName: 'source.m4a',
      sourceBytes: 1000,
      durationSec: 60,
      sampleRate: 48000,
      channels: 1,
      status: 'ready_to_clean',
      countedAgainstFree: false,
      analysis: null,
      cleanup: null,
      cleaningRequest: null,
      failure: null,
      ...fields,
    })
  )
  return page.evaluate(async (recordings) => {
    for (const recording of recordings) {
      await window.preview.stores.library.addRecording(
        recording.id,
        async () => recording
      )
    }
  }, recordings)
}

/** Adds one record for each badge. The first, second and last have held jobs. */
export async function addEveryBadge(page: Page) {
  const cleaningRequest = {
    method: 'spectral',
    requestedAt: new Date().toISOString(),
  } as const
  await addRecords(page, [
    {
      title: 'Thermodynamics, week 6',
      durationSec: 6492,
      status: 'cleaning',
      cleaningRequest,
    },
    {
      title: LONG_TITLE,
      durationSec: 10800,
      status: 'cleaning',
      cleaningRequest,
    },
    { title: 'Market street interview', durationSec: 190, status: 'cleaned' },
    { title: 'Café notes', durationSec: 161, ageDays: 1 },
    {
      title: 'Podcast intro',
      durationSec: 58,
      status: 'clean_already',
      ageDays: 3,
    },
    {
      title: 'Council meeting',
      durationSec: 3129,
      status: 'failed',
      ageDays: 23,
    },
    { title: '', durationSec: 756, status: 'analyzing', ageDays: 400 },
  ])
  await page.evaluate(() => {
    window.preview.stores.jobs.store.setState({
      'record-0/cleaning': { phase: 'running', progress: 0.42 },
      'record-1/cleaning': { phase: 'waiting', progress: 0 },
      'record-6/analysis': { phase: 'running', progress: 0.7 },
    })
    return window.preview.setFreeUsed(2)
  })
}

export function setFreeUsed(page: Page, freeUsed: number) {
  return page.evaluate((count) => window.preview.setFreeUsed(count), freeUsed)
}

export function shareSample(page: Page, title: string) {
  return page.evaluate((title) => window.preview.shareSample(title), title)
}

export function buyPremium(page: Page) {
  return page.evaluate(() => window.preview.stores.premium.buy())
}

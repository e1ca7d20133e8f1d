import { test as base, expect, type Page } from '@playwright/test'
import { join } from 'node:path'
import { DEVICES, type DeviceName } from '../../dev/preview/devices'
import type {} from '../../dev/preview/preview'

export { expect }

export const SAMPLE_TITLES = {
  /** 48 kHz stereo, noisy, over 90 s. */
  interview: 'Market street interview',
  /** Mono, noisy, short. */
  memo: 'Café notes',
  /** Clean by the rule, with a quiet voice. */
  lecture: 'Thermodynamics, week 6',
  /** Studio-quiet. */
  podcast: 'Podcast intro',
}

export function getSamplePath(sampleName: keyof typeof SAMPLE_TITLES) {
  return join(__dirname, `../../dev/samples/${sampleName}.m4a`)
}

/** Fails any test whose page logs a problem or leaves its own origin. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(String(error.stack)))
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text())
      }
    })
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url())
      if (origin !== baseURL && protocol !== 'data:') {
        problems.push(`request to ${request.url()}`)
      }
    })
    await runTest(page)
    expect(problems).toEqual([])
  },
})

export interface AppOptions {
  device?: DeviceName
  language?: string
  colorScheme?: 'light' | 'dark'
}

/** Opens the app without the panel. A second call relaunches it with its data. */
export async function openApp(
  page: Page,
  {
    device = 'iphone',
    language = 'en-US',
    colorScheme = 'light',
  }: AppOptions = {}
) {
  const { width, height } = DEVICES[device]
  await page.setViewportSize({ width, height })
  await page.emulateMedia({ colorScheme })
  await page.goto(`/app.html?device=${device}&language=${language}`)
  await page.waitForFunction(
    () => window.preview?.stores.launchStore.getState().status === 'ready'
  )
}

/** Imports a sample without the Import sheet staying open, and returns its id. */
export function addSample(
  page: Page,
  title: string,
  { isCleaned = false } = {}
) {
  return page.evaluate(
    async ({ title, isCleaned }) => {
      const { importer, cleaner } = window.preview.stores
      const file = await window.preview.loadSample(title)
      const completion = importer.importFiles([file])
      importer.clearItems()
      const [{ recordingId }] = await completion
      if (isCleaned) {
        const result = await cleaner.startCleaning(recordingId)
        if (result.outcome === 'started') await result.completion
      }
      return recordingId
    },
    { title, isCleaned }
  )
}

const ANIMATION_TIMEOUT_MS = 500

/** Writes `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
    await page.screenshot({
      path: join(__dirname, `../../screenshots/${name}-${colorScheme}.png`),
    })
  }
}

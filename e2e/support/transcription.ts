import type { Page } from '@playwright/test'
import type { FakeSpeechModelProvider } from '../../dev/fakes/speechModelProvider'
import type { FakeTranscriber } from '../../dev/fakes/transcriber'
import { openRecording } from './playback'
import { addSample, openApp, SAMPLE_TITLES, type AppOptions } from './preview'

type Version = 'original' | 'cleaned'

export function setSpeechModel(
  page: Page,
  fields: Partial<FakeSpeechModelProvider>
) {
  return page.evaluate(
    (fields) =>
      void Object.assign(window.preview.fakes.speechModelProvider, fields),
    fields
  )
}

export function setTranscriber(page: Page, fields: Partial<FakeTranscriber>) {
  return page.evaluate(
    (fields) => void Object.assign(window.preview.fakes.transcriber, fields),
    fields
  )
}

/** Opens a cleaned sample, with finished transcripts of `versions`. */
export async function openSample(
  page: Page,
  {
    title = SAMPLE_TITLES.interview,
    versions = [],
    ...options
  }: AppOptions & { title?: string; versions?: Version[] } = {}
) {
  await openApp(page, options)
  const recordingId = await addSample(page, title)
  // Transcripts do not depend on the method, and this one is quicker.
  await page.evaluate(async (id) => {
    const result = await window.preview.stores.cleaner.startCleaning(
      id,
      'spectral'
    )
    if (result.outcome === 'started') await result.completion
  }, recordingId)
  for (const version of versions) {
    await setSpeechModel(page, {
      installedLanguages: [options.language ?? 'en-US'],
    })
    await page.evaluate(
      async (target) => {
        const result =
          await window.preview.stores.transcription.startTranscription(target)
        if (result.outcome === 'started') await result.completion
      },
      { recordingId, version }
    )
  }
  await openRecording(page, title)
  return recordingId
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true })
}

export function selectVersion(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click()
}

export async function scrollTranscript(page: Page, distance: number) {
  const { x, y, width } = await page
    .getByTestId('transcript-list')
    .boundingBox()
  await page.mouse.move(x + width / 2, y + 100)
  await page.mouse.wheel(0, distance)
}

import { readFileSync } from 'node:fs'
import { parseSync } from 'subtitle'
import { getPositionSec, openRecording, seekTo } from './support/playback'
import { expect, openApp, SAMPLE_TITLES, test } from './support/preview'
import {
  getButton,
  openSample,
  scrollTranscript,
  selectVersion,
  setSpeechModel,
  setTranscriber,
} from './support/transcription'

const BOTH_VERSIONS = ['original', 'cleaned'] as const

test('a first transcription downloads the model, and leads to the differences', async ({
  page,
}) => {
  await openSample(page, { title: SAMPLE_TITLES.memo })

  await getButton(page, 'Transcribe').click()
  await getButton(page, 'Download').click()
  await getButton(page, 'Transcribe Original too').click()
  await getButton(page, '2 differences').click()

  await expect(getButton(page, 'Play Original: shoulder')).toBeVisible()
  await expect(getButton(page, 'Play Cleaned: shorter')).toBeVisible()
  await expect.poll(() => getPositionSec(page)).toBeGreaterThan(7)
})

test('a reload resumes a transcription', async ({ page }) => {
  await openSample(page)
  await setSpeechModel(page, { installedLanguages: ['en-US'] })
  await setTranscriber(page, { delayMs: 2000 })
  await getButton(page, 'Transcribe').click()
  await expect(page.getByText('How long have you been')).toBeVisible()

  await openApp(page)
  await openRecording(page, SAMPLE_TITLES.interview)

  await expect(getButton(page, 'Copy transcript')).toBeEnabled()
})

test('the switch keeps the reading position, also across Removed', async ({
  page,
}) => {
  await openSample(page, { versions: [...BOTH_VERSIONS] })
  await expect(page.getByText('How long have you been')).toBeVisible()
  const line = page.getByText('In winter it is still dark')
  await scrollTranscript(page, 620)
  await expect(line).toBeInViewport()
  const { y } = await line.boundingBox()

  await selectVersion(page, 'Removed')
  await expect(line).toBeHidden()
  await selectVersion(page, 'Original')

  await expect
    .poll(async () => Math.abs((await line.boundingBox()).y - y))
    .toBeLessThan(2)
})

test('playback is followed until the user scrolls, and again on request', async ({
  page,
}) => {
  await openSample(page, { versions: ['cleaned'] })
  const currentLine = page.locator('[role=button][aria-selected=true]')
  await seekTo(page, 62.5)
  await getButton(page, 'Play').click()
  await expect(page.getByText('The council has promised')).toBeInViewport({
    ratio: 1,
  })

  await expect(async () => {
    await scrollTranscript(page, -2000)
    await expect(getButton(page, 'Back to playback')).toBeVisible({
      timeout: 500,
    })
  }).toPass()
  await expect(page.getByText('How long have you been')).toBeInViewport()
  await getButton(page, 'Back to playback').click()

  await expect(currentLine).toBeInViewport()
})

test('search scrolls to a match, and tapping it seeks', async ({ page }) => {
  await openSample(page, { versions: ['cleaned'] })

  await getButton(page, 'Search the transcript').click()
  await page.keyboard.type('DAUGHTER')
  await expect(page.getByText('daughter', { exact: true })).toBeInViewport()
  await page.getByText('daughter', { exact: true }).click()

  expect(await getPositionSec(page)).toBeCloseTo(83.69)
})

test('search reaches the end of a transcript of 3,000 segments', async ({
  page,
}) => {
  await openSample(page, { title: SAMPLE_TITLES.memo })
  await setSpeechModel(page, { installedLanguages: ['en-US'] })
  await page.evaluate(() => {
    window.preview.fakes.transcriber.recognizeChunk = () =>
      Array.from({ length: 3000 }, (_, index) => ({
        startMs: 5 * index,
        endMs: 5 * index + 5,
        text: `This is ${'a long, '.repeat(index % 6)}line number ${index}.`,
      }))
  })
  await getButton(page, 'Transcribe').click()

  await getButton(page, 'Search the transcript').click()
  await page.keyboard.type('number 2950')

  await expect(page.getByText('number 2950', { exact: true })).toBeInViewport()
  expect(await page.getByText('This is').count()).toBeLessThan(100)
})

test('the exported SRT has the sample’s lines at their times', async ({
  page,
}) => {
  await openSample(page, { title: SAMPLE_TITLES.memo, versions: ['cleaned'] })
  await getButton(page, 'Export transcript').click()
  await page.getByRole('radio', { name: /SRT/ }).click()

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export SRT').click(),
  ])

  expect(download.suggestedFilename()).toBe('Café notes (Cleaned).srt')
  expect(
    parseSync(readFileSync(await download.path(), 'utf8'))[0].data
  ).toEqual({
    start: 900,
    end: 3365,
    text: 'A few notes before I forget them.',
  })
})

import {
  addRecords,
  getButton,
  getRow,
  pressRowLong,
  setFreeUsed,
  shareSample,
  swipeRowLeft,
} from './support/library'
import {
  addSample,
  expect,
  openApp,
  SAMPLE_TITLES,
  test,
} from './support/preview'

const { memo, podcast } = SAMPLE_TITLES

test.beforeEach(({ page }) => openApp(page))

test('a swipe deletes a recording for good, after a confirmation', async ({
  page,
}) => {
  await addSample(page, podcast)

  await swipeRowLeft(page, podcast)
  await getButton(page, 'Delete').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  await expect(page.getByText('Recording deleted')).toBeVisible()

  await openApp(page)
  await expect(page.getByText('No recordings yet')).toBeVisible()
})

test('swiping a row closes the one that was open', async ({ page }) => {
  await addRecords(page, [{ title: 'First' }, { title: 'Second' }])
  await swipeRowLeft(page, 'First')
  await expect(getButton(page, 'Delete')).toBeVisible()

  await swipeRowLeft(page, 'Second')

  await expect
    .poll(async () => (await getRow(page, 'First').boundingBox())?.x)
    .toBeCloseTo(0, 0)
})

test('a new name survives a relaunch', async ({ page }) => {
  await addSample(page, podcast)

  await pressRowLong(page, podcast)
  await page.getByRole('menuitem', { name: 'Rename' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Episode 12')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('dialog')).toBeHidden()

  await openApp(page)
  await expect(getRow(page, 'Episode 12')).toBeVisible()
})

test('search finds a recording by a word of its transcript', async ({
  page,
}) => {
  await addSample(page, podcast)
  const recordingId = await addSample(page, memo)
  await page.evaluate(async (recordingId) => {
    const { fakes, stores } = window.preview
    fakes.speechModelProvider.installedLanguages = ['en-US']
    const result = await stores.transcription.startTranscription({
      recordingId,
      version: 'original',
    })
    if (result.outcome === 'started') await result.completion
  }, recordingId)

  await page.getByRole('searchbox').fill('HARBOR')

  await expect(getRow(page, memo)).toContainText('In the transcript')
  await expect(getRow(page, podcast)).toBeHidden()
})

test('at the limit, a purchase continues into the cleaning', async ({
  page,
}) => {
  await setFreeUsed(page, 10)
  await shareSample(page, memo)

  await getButton(page, 'Clean').click()
  await getButton(page, 'Buy for $9.99').click()
  await getButton(page, 'Continue').click()

  await expect(page.getByRole('radio', { name: 'Cleaned' })).toBeEnabled()
})

test('dragging the Import sheet down dismisses it', async ({ page }) => {
  await shareSample(page, podcast)
  await getButton(page, 'Open recording').waitFor()
  await page.getByRole('heading', { name: podcast }).hover()

  await page.mouse.down()
  await page.mouse.move(100, 800, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('the last of 1,000 recordings is reached with few rows mounted', async ({
  page,
}) => {
  await addRecords(
    page,
    Array.from({ length: 1000 }, () => ({}))
  )
  await getRow(page, 'Recording 1').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    await expect(getRow(page, 'Recording 1000')).toBeInViewport({
      timeout: 1000,
    })
  }).toPass()

  expect(
    await page.getByRole('button', { name: /^Recording \d/ }).count()
  ).toBeLessThan(60)
})

test('resizing a tablet window keeps the scroll position', async ({ page }) => {
  await openApp(page, { device: 'tabletLandscape' })
  await addRecords(
    page,
    Array.from({ length: 100 }, () => ({}))
  )
  await getRow(page, 'Recording 1').hover()
  await page.mouse.wheel(0, 3000)
  await expect(getRow(page, 'Recording 46')).toBeInViewport()

  await page.setViewportSize({ width: 500, height: 820 })

  await expect(page.getByText('Choose a recording')).toBeHidden()
  await expect(getRow(page, 'Recording 46')).toBeInViewport()
})

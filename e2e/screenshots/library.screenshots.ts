import {
  addEveryBadge,
  buyPremium,
  getButton,
  getRow,
  LONG_TITLE,
  pressRowLong,
  setFreeUsed,
  swipeRowLeft,
  VARIANTS,
} from '../support/library'
import {
  addSample,
  captureScreen,
  expect,
  openApp,
  SAMPLE_TITLES,
  test,
} from '../support/preview'

test('empty, loading and unreadable', async ({ page }) => {
  await openApp(page)
  await captureScreen(page, 'library-empty')
  for (const status of ['loading', 'unreadable'] as const) {
    await page.evaluate(
      (status) => window.preview.stores.launchStore.setState({ status }),
      status
    )
    await captureScreen(page, `library-${status}`)
  }
})

test('badges and allowance', async ({ page }) => {
  await openApp(page)
  await addEveryBadge(page)
  await captureScreen(page, 'library-badges')
  await setFreeUsed(page, 10)
  await captureScreen(page, 'library-limit-reached')
  await buyPremium(page)
  await captureScreen(page, 'library-premium')
  await page.evaluate(() =>
    window.preview.stores.library.store.setState({ recoverableIds: ['lost'] })
  )
  await captureScreen(page, 'library-unreadable-record')
})

test('search', async ({ page }) => {
  await openApp(page)
  await addEveryBadge(page)
  await page.getByRole('searchbox').fill('interview')
  await captureScreen(page, 'library-search')
  await page.getByRole('searchbox').fill('harbour')
  await captureScreen(page, 'library-search-empty')
})

test('deleting', async ({ page }) => {
  await openApp(page)
  await addEveryBadge(page)
  await swipeRowLeft(page, 'Café notes')
  await captureScreen(page, 'library-swipe')
  await getButton(page, 'Delete').click()
  await captureScreen(page, 'library-delete')
  await getButton(page, 'Delete').click()
  await captureScreen(page, 'library-deleted')
})

test('renaming', async ({ page }) => {
  await openApp(page)
  await addEveryBadge(page)
  await pressRowLong(page, 'Café notes')
  await captureScreen(page, 'library-menu')
  await page.getByRole('menuitem', { name: 'Rename' }).click()
  await page.getByRole('textbox').fill(LONG_TITLE)
  await captureScreen(page, 'library-rename')
  await getButton(page, 'Cancel').click()
  await captureScreen(page, 'library-rename-discard')
})

for (const [variant, options] of Object.entries(VARIANTS)) {
  test(`main states, ${variant}`, async ({ page }) => {
    await openApp(page, options)
    await captureScreen(page, `library-empty-${variant}`)
    await addEveryBadge(page)
    await captureScreen(page, `library-badges-${variant}`)
    await pressRowLong(page, LONG_TITLE)
    await page.getByRole('menuitem').last().click()
    await captureScreen(page, `library-delete-${variant}`)
  })
}

for (const variant of ['tablet', 'tablet-landscape']) {
  test(`two panes, ${variant}`, async ({ page }) => {
    await openApp(page, VARIANTS[variant])
    await addSample(page, SAMPLE_TITLES.podcast)
    await addSample(page, SAMPLE_TITLES.memo, { isCleaned: true })
    await getRow(page, SAMPLE_TITLES.memo).click()
    await expect(page.getByText(/^Noise .*→/)).toBeVisible()
    await captureScreen(page, `library-open-${variant}`)
  })
}

import type { Page } from '@playwright/test'
import type { FakeBilling } from '../../dev/fakes/billing'
import { getButton, getRow, setFreeUsed, VARIANTS } from '../support/library'
import {
  addSample,
  captureScreen,
  expect,
  openApp,
  SAMPLE_TITLES,
  test,
} from '../support/preview'

const HELD_DELAY_MS = 600_000

function setBilling(
  page: Page,
  fields: Partial<Pick<FakeBilling, 'outcome' | 'delayMs'>>
) {
  return page.evaluate(
    (fields) => void Object.assign(window.preview.fakes.billing, fields),
    fields
  )
}

function pressFreeCounter(page: Page) {
  return getButton(page, /Premium$/).click()
}

test('from a locked format', async ({ page }) => {
  await openApp(page)
  await addSample(page, SAMPLE_TITLES.podcast)
  await getRow(page, SAMPLE_TITLES.podcast).click()
  await getButton(page, 'Export audio').click()
  await page.getByRole('radio', { name: 'WAV' }).click()
  await captureScreen(page, 'paywall-format')
})

test('from Settings, through each outcome', async ({ page }) => {
  await openApp(page)
  await getButton(page, 'Settings').click()
  await getButton(page, /^Get Premium/).click()
  await captureScreen(page, 'paywall-settings')
  await getButton(page, 'Restore Purchase').click()
  await captureScreen(page, 'paywall-nothing-to-restore')
  await setBilling(page, { outcome: 'pending' })
  await getButton(page, /^Buy/).click()
  await captureScreen(page, 'paywall-pending')
  await page.evaluate(() => window.preview.fakes.billing.setOwnership('owned'))
  await captureScreen(page, 'paywall-purchased')
})

test('loading the price', async ({ page }) => {
  await openApp(page)
  await setBilling(page, { delayMs: HELD_DELAY_MS })
  await pressFreeCounter(page)
  await captureScreen(page, 'paywall-loading')
})

test('buying', async ({ page }) => {
  await openApp(page)
  await pressFreeCounter(page)
  await expect(getButton(page, /^Buy/)).toBeVisible()
  await setBilling(page, { delayMs: HELD_DELAY_MS })
  await getButton(page, /^Buy/).click()
  await captureScreen(page, 'paywall-buying')
})

for (const [variant, options] of Object.entries({ phone: {}, ...VARIANTS })) {
  test(`from the limit, ${variant}`, async ({ page }) => {
    await openApp(page, options)
    await setFreeUsed(page, 10)
    await pressFreeCounter(page)
    await captureScreen(page, `paywall-limit-${variant}`)
    await setBilling(page, { outcome: 'unavailable' })
    await getButton(page, /9\.99/).click()
    await captureScreen(page, `paywall-unavailable-${variant}`)
  })
}

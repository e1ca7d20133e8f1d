import { expect, SAMPLE_TITLES, test } from './support/preview'

test('a sample from the panel can be cleaned', async ({ page }) => {
  await page.goto('/')
  await page.getByRole('button', { name: SAMPLE_TITLES.memo }).click()
  const app = page.frameLocator('iframe')
  await app.getByRole('button', { name: 'Clean', exact: true }).click()
  await expect(app.getByRole('radio', { name: 'Cleaned' })).toBeChecked()
})

test('the panel sets the free count', async ({ page }) => {
  await page.goto('/')
  const app = page.frameLocator('iframe')
  await expect(app.getByText('0 of 10 free used')).toBeVisible()
  await page.getByLabel('Free count').selectOption('7')
  await expect(app.getByText('7 of 10 free used')).toBeVisible()
})

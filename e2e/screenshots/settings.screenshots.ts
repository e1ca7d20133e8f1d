import {
  buyPremium,
  getButton,
  LONG_TITLE,
  setFreeUsed,
  VARIANTS,
} from '../support/library'
import {
  addSample,
  captureScreen,
  openApp,
  SAMPLE_TITLES,
  test,
} from '../support/preview'

test('free and Premium', async ({ page }) => {
  await openApp(page)
  await setFreeUsed(page, 2)
  await getButton(page, 'Settings').click()
  await captureScreen(page, 'settings-free')
  await getButton(page, 'Restore purchase').click()
  await captureScreen(page, 'settings-nothing-to-restore')
  await buyPremium(page)
  await captureScreen(page, 'settings-premium')
})

test('language and speech model', async ({ page }) => {
  await openApp(page)
  await getButton(page, 'Settings').click()
  await getButton(page, 'Delete speech model cache').click()
  await captureScreen(page, 'settings-delete-model')
  await getButton(page, 'Cancel').click()
  await getButton(page, /^Transcription/).click()
  await captureScreen(page, 'settings-language')
})

test('storage', async ({ page }) => {
  await openApp(page)
  await getButton(page, 'Settings').click()
  await getButton(page, /^Storage used/).click()
  await captureScreen(page, 'settings-storage-empty')
  const recordingId = await addSample(page, SAMPLE_TITLES.lecture)
  await page.evaluate(
    ([id, title]) =>
      window.preview.stores.recordingActions.renameRecording(id, title),
    [recordingId, LONG_TITLE]
  )
  await addSample(page, SAMPLE_TITLES.podcast)
  await addSample(page, SAMPLE_TITLES.memo, { isCleaned: true })
  await getButton(page, `Free up space, ${SAMPLE_TITLES.memo}`).waitFor()
  await captureScreen(page, 'settings-storage')
  await getButton(page, `Free up space, ${SAMPLE_TITLES.memo}`).click()
  await captureScreen(page, 'settings-free-up')
  await getButton(page, 'Free up space').click()
  await page.getByText('Imported file only').waitFor()
  await captureScreen(page, 'settings-freed')
})

test('licenses', async ({ page }) => {
  await openApp(page)
  await getButton(page, 'Settings').click()
  await getButton(page, 'Open-source licenses').click()
  await captureScreen(page, 'settings-licenses')
  await getButton(page, /^DeepFilterNet/).click()
  await captureScreen(page, 'settings-license')
})

for (const [variant, options] of Object.entries(VARIANTS)) {
  test(`main states, ${variant}`, async ({ page }) => {
    await openApp(page, options)
    await addSample(page, SAMPLE_TITLES.podcast)
    await getButton(page, /^(Settings|Réglages)$/).click()
    await captureScreen(page, `settings-${variant}`)
    await getButton(page, /^(Storage used|Espace utilisé)/).click()
    await captureScreen(page, `settings-storage-${variant}`)
  })
}

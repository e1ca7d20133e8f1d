import { readFileSync, rmSync } from 'node:fs'
import {
  cleanRecording,
  createTestServices,
  getRecording,
  importAndClean,
  launchApp,
  relaunchApp,
  setFreeUsed,
  waitForJobs,
} from '../support/app'
import { readFreeUsed } from '../support/cleaning'
import { getSourcePath } from '../support/storage'
import { loadTranscripts, transcribeRecording } from '../support/transcription'

async function launchWithRecording() {
  const services = createTestServices()
  const app = await launchApp(services)
  const id = await importAndClean(app)
  const { values } = services.keyValueStorage
  const recordKey = `recording/${id}/record`
  return { services, app, id, values, recordKey }
}

async function relaunchAndRecover(previousApp) {
  const app = await relaunchApp(previousApp)
  await app.importer.recoverRecordings()
  await waitForJobs(app)
  return app
}

test.each([
  ['a corrupt record', (values, key) => values.set(key, '{')],
  ['an emptied key-value store', (values) => values.clear()],
])('after %s, Recover brings the audio back', async (_, corruptValues) => {
  const { app, id, values, recordKey } = await launchWithRecording()
  const expectedBytes = readFileSync(getSourcePath(app, id))
  corruptValues(values, recordKey)
  const recoveredApp = await relaunchAndRecover(app)
  expect(getRecording(recoveredApp, id).status).toBe('ready_to_clean')
  expect(readFileSync(getSourcePath(recoveredApp, id))).toEqual(expectedBytes)
})

test('a recovered recording keeps its transcript', async () => {
  const { app, id, values, recordKey } = await launchWithRecording()
  const expected = await transcribeRecording(app, id)
  values.set(recordKey, '{')
  expect(await loadTranscripts(await relaunchAndRecover(app), id)).toEqual(
    expected
  )
})

test('a recovered recording is cleaned again at the free limit, uncounted', async () => {
  const { app, id, values, recordKey } = await launchWithRecording()
  await setFreeUsed(app, 9)
  values.set(recordKey, '{')
  const recoveredApp = await relaunchAndRecover(app)
  await cleanRecording(recoveredApp, id)
  expect(readFreeUsed(recoveredApp)).toBe(10)
})

test('a record without a source is recovered as failed', async () => {
  const { app, id, values, recordKey } = await launchWithRecording()
  rmSync(getSourcePath(app, id))
  values.set(recordKey, '{')
  expect(getRecording(await relaunchAndRecover(app), id).status).toBe('failed')
})

test('a Recover that cannot write keeps the source', async () => {
  const { services, app, id, values, recordKey } = await launchWithRecording()
  values.set(recordKey, '{')
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('I/O error'))
  await expect(relaunchAndRecover(app)).rejects.toThrow('I/O error')
  expect(getRecording(await relaunchAndRecover(app), id).status).toBe(
    'ready_to_clean'
  )
})

test('Recover leaves a record of a newer format untouched', async () => {
  const { app, values, recordKey } = await launchWithRecording()
  const json = JSON.stringify({ formatVersion: 99, value: {} })
  values.set(recordKey, json)
  await relaunchAndRecover(app)
  expect(values.get(recordKey)).toBe(json)
})

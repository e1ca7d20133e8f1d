/** The fixture is what format 1 stored. Users have such data: never edit it. */
import { cpSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { readWindowPowers } from '@/audio/levels/windowLevels'
import { readAudioFrames } from '@/audio/readAudioFrames'
import { AUDIO_VERSIONS } from '@/audio/recordingAudio'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import { createTestServices, getRecording, launchApp } from '../support/app'
import { readFreeUsed } from '../support/cleaning'
import { synthesizeSpeech } from '../support/signals'
import { loadTranscripts } from '../support/transcription'

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/format1')
const RECORDING_ID = 'cd0d1a7e-c108-4b12-9c5e-c721ed6931dd'

async function openFixture() {
  const services = createTestServices()
  services.billing.outcome = 'unavailable'
  cpSync(
    join(FIXTURE_DIRECTORY, 'data'),
    fileURLToPath(services.fileStorage.getDataUri('')),
    { recursive: true }
  )
  const json = readFileSync(join(FIXTURE_DIRECTORY, 'values.json'), 'utf8')
  for (const [key, value] of Object.entries(JSON.parse(json))) {
    await services.keyValueStorage.setItem(key, JSON.stringify(value))
  }
  const app = await launchApp(services)
  await app.recordingActions.prepareRecording(RECORDING_ID)
  return app
}

async function readVersion(audioVersion) {
  const app = await openFixture()
  const { services } = app
  const audio = getRecordingAudio(
    services.fileStorage,
    getRecording(app, RECORDING_ID)
  )
  const range = { startFrame: 0, frameCount: 8000 }
  const [samples] = await readAudioFrames(services, audio, audioVersion, range)
  const powers = await readWindowPowers(services, audio, audioVersion)
  return { samples, powers }
}

function getMean(values: Float32Array) {
  return values.reduce((sum, value) => sum + value) / values.length
}

test('the recording opens as cleaned, with its chosen strength', async () => {
  expect(getRecording(await openFixture(), RECORDING_ID)).toMatchObject({
    title: 'Café interview',
    durationSec: 1,
    status: 'cleaned',
    cleanup: { method: 'spectral', strength: 'medium' },
  })
})

test('Original is the audio that was imported', async () => {
  const { samples } = await readVersion('original')
  const errors = synthesizeSpeech({ durationSec: 1 }).map((expected, index) =>
    Math.abs(samples[index] - expected)
  )
  expect(Math.max(...errors)).toBeLessThan(2 ** -15)
})

test.each(AUDIO_VERSIONS)(
  'the levels of %s describe its samples',
  async (audioVersion) => {
    const { samples, powers } = await readVersion(audioVersion)
    const samplePower = getMean(samples.map((sample) => sample ** 2))
    expect(getMean(powers) / samplePower).toBeCloseTo(1, 2)
  }
)

test.each([
  ['original', 'The rent double.'],
  ['cleaned', 'The rent doubled.'],
] as const)('the %s transcript opens', async (version, text) => {
  const { finished } = await loadTranscripts(
    await openFixture(),
    RECORDING_ID,
    version
  )
  expect(finished?.segments).toEqual([{ startMs: 100, endMs: 900, text }])
})

test('the transcripts can be searched', async () => {
  const { transcription } = await openFixture()
  expect(await transcription.searchTranscripts('doubled')).toContain(
    RECORDING_ID
  )
})

test('the entitlement is kept', async () => {
  const app = await openFixture()
  expect(app.premium.store.getState().premium).toBe(true)
  expect(readFreeUsed(app)).toBe(1)
})

test('the preferences are kept', async () => {
  expect((await openFixture()).preferences.store.getState()).toMatchObject({
    lastPlaybackVersion: 'removed',
    playbackSpeed: 1.5,
    transcriptionLanguage: 'en-US',
  })
})

test('playback opens at the remembered position', async () => {
  const { player } = await openFixture()
  await player.openRecording(RECORDING_ID)
  expect(player.store.getState().positionSec).toBe(0.25)
})

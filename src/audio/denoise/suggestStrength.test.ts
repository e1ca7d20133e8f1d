import { createTestAudioServices } from '../../../test/support/audioServices'
import { storeCleanedAudio } from '../../../test/support/decodedAudio'
import { scaleByDb } from '../../../test/support/signalMath'
import { synthesizeSpeech } from '../../../test/support/signals'
import { suggestStrength } from './suggestStrength'

test.each([
  [0.5, 'strong'],
  [2.5, 'medium'],
  [4, 'light'],
])('a speech loss of %d dB suggests %s', async (lossDb, expected) => {
  const services = createTestAudioServices()
  const { denoised } = await storeCleanedAudio(
    services,
    [synthesizeSpeech()],
    [scaleByDb(synthesizeSpeech({ noiseDbfs: -70 }), -lossDb)]
  )
  expect(await suggestStrength(services, denoised)).toBe(expected)
})

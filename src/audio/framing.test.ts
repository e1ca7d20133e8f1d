import fc from 'fast-check'
import { getWindowFrameCount, planChunks } from './framing'

const sampleRates = fc.integer({ min: 8000, max: 96_000 })
const frameCounts = fc.integer({ min: 1, max: 200_000_000 })
const PARAMETERS = { seed: 1, numRuns: 50 }

test('chunks cover every frame once, in order', () => {
  fc.assert(
    fc.property(frameCounts, sampleRates, (frameCount, sampleRate) => {
      const chunks = planChunks(frameCount, sampleRate)
      const endFrames = chunks.map(
        (chunk) => chunk.startFrame + chunk.frameCount
      )
      const startFrames = chunks.map((chunk) => chunk.startFrame)
      expect([0, ...endFrames]).toEqual([...startFrames, frameCount])
    }),
    PARAMETERS
  )
})

test('chunks start on window boundaries', () => {
  fc.assert(
    fc.property(frameCounts, sampleRates, (frameCount, sampleRate) =>
      planChunks(frameCount, sampleRate).every(
        ({ startFrame }) => startFrame % getWindowFrameCount(sampleRate) === 0
      )
    ),
    PARAMETERS
  )
})

import type { TensorMap } from '@/services/inferenceRuntime'
import { FILTER_MEMORY_CELL_COUNT, getCellFrameCount } from './constants'

/** Two biquads of two state variables each. */
export const FILTER_STATE_COUNT = 4

interface Biquad {
  numerator: number[]
  denominator: number[]
}

// The analog prototypes of the 48 kHz filters in ITU-R BS.1770.
const SHELF = { frequencyHz: 1681.974, quality: 0.7071752, gainDb: 3.999844 }
const HIGH_PASS = { frequencyHz: 38.13547, quality: 0.500327 }

/** Applies the bilinear transform to `high·s² + band·s/Q + low` over `s² + s/Q + 1`. */
function designBiquad(
  { frequencyHz, quality }: typeof HIGH_PASS,
  sampleRate: number,
  gains: [high: number, band: number, low: number]
): Biquad {
  const warp = Math.tan((Math.PI * frequencyHz) / sampleRate)
  const transform = ([high, band, low]: number[]): number[] => [
    high + (band * warp) / quality + low * warp ** 2,
    2 * (low * warp ** 2 - high),
    high - (band * warp) / quality + low * warp ** 2,
  ]
  const denominator = transform([1, 1, 1])
  return {
    numerator: transform(gains).map((value) => value / denominator[0]),
    denominator: denominator.map((value) => value / denominator[0]),
  }
}

function designBiquads(sampleRate: number): Biquad[] {
  const shelfGain = 10 ** (SHELF.gainDb / 20)
  return [
    designBiquad(SHELF, sampleRate, [shelfGain, Math.sqrt(shelfGain), 1]),
    designBiquad(HIGH_PASS, sampleRate, [1, 0, 0]),
  ]
}

interface CellResponse {
  outputs: number[]
  endState: number[]
}

/** Filters one cell in transposed direct form II. */
function filterCell(
  biquads: Biquad[],
  inputs: number[],
  startState: number[]
): CellResponse {
  const state = [...startState]
  const outputs = biquads.reduce(
    (samples, { numerator: b, denominator: a }, biquadIndex) =>
      samples.map((input) => {
        const index = 2 * biquadIndex
        const output = b[0] * input + state[index]
        state[index] = b[1] * input - a[1] * output + state[index + 1]
        state[index + 1] = b[2] * input - a[2] * output
        return output
      }),
    inputs
  )
  return { outputs, endState: state }
}

function createIdentity(size: number): number[][] {
  return Array.from({ length: size }, (_, row) =>
    new Array<number>(size).fill(0).fill(1, row, row + 1)
  )
}

/**
 * Returns the K-weighting filter as matrices over cells, in which form a graph
 * can run a recursive filter. Each row is the response to one unit input.
 */
export function designKWeighting(sampleRate: number): TensorMap {
  const biquads = designBiquads(sampleRate)
  const frameCount = getCellFrameCount(sampleRate)
  const zeroInputs = new Array<number>(frameCount).fill(0)
  const zeroState = new Array<number>(FILTER_STATE_COUNT).fill(0)
  const filterState = (state: number[]): CellResponse =>
    filterCell(biquads, zeroInputs, state)

  const inputResponses = createIdentity(frameCount).map((inputs) =>
    filterCell(biquads, inputs, zeroState)
  )
  const stateResponses = createIdentity(FILTER_STATE_COUNT).map(filterState)
  // What remains of each state variable, from the oldest cell to the newest.
  const decays = [createIdentity(FILTER_STATE_COUNT)]
  while (decays.length < FILTER_MEMORY_CELL_COUNT) {
    decays.unshift(decays[0].map((state) => filterState(state).endState))
  }

  const createMatrix = (rows: number[][]): TensorMap[string] => ({
    data: new Float32Array(rows.flat()),
    dims: [rows.length, rows[0].length],
  })
  return {
    inputToOutput: createMatrix(inputResponses.map(({ outputs }) => outputs)),
    inputToState: createMatrix(inputResponses.map(({ endState }) => endState)),
    stateToOutput: createMatrix(stateResponses.map(({ outputs }) => outputs)),
    stateDecay: createMatrix(decays.flat()),
  }
}

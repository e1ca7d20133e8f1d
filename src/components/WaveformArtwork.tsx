import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'
import { BAR_PITCH, BAR_WIDTH, getBarsPath } from './barGeometry'

const HEIGHT = 96

/** Three spoken phrases, as bar heights in percent. */
const VOICE_HEIGHTS = [
  0, 22, 34, 62, 72, 80, 84, 48, 50, 20, 0, 0, 0, 0, 18, 36, 72, 68, 92, 78, 86,
  52, 24, 10, 0, 0, 0, 0, 0, 12, 48, 64, 58, 56, 40, 26, 12, 0, 0, 0, 0, 0, 8,
]
const NOISE_HEIGHTS = [44, 52, 46, 40, 50, 56, 42, 48, 38, 54, 45]
const WIDTH = (VOICE_HEIGHTS.length - 1) * BAR_PITCH + BAR_WIDTH

/** Leaves room for the tallest bar of the voice and the noise together. */
const FULL_HEIGHT_PERCENT = 105

function getArtworkPath(percentages: number[]): string {
  const heights = percentages.map((percent) => percent / FULL_HEIGHT_PERCENT)
  return getBarsPath(heights, WIDTH, HEIGHT)
}

const VOICE_PATH = getArtworkPath(VOICE_HEIGHTS)
const MIXTURE_PATH = getArtworkPath(
  VOICE_HEIGHTS.map((height, index) =>
    Math.hypot(height, NOISE_HEIGHTS[index % NOISE_HEIGHTS.length])
  )
)

interface WaveformArtworkProps {
  width: number
  voiceColor: string
  noiseColor: string
}

/** A voice standing out from its noise, for empty screens and the Paywall. */
export function WaveformArtwork({
  width,
  voiceColor,
  noiseColor,
}: WaveformArtworkProps): ReactElement {
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const
  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path {...stroke} d={MIXTURE_PATH} stroke={noiseColor} />
      <Path {...stroke} d={VOICE_PATH} stroke={voiceColor} />
    </Svg>
  )
}

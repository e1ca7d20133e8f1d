export const BAR_WIDTH = 3
export const BAR_PITCH = 5.5

export function getBarCount(width: number): number {
  return Math.max(Math.floor((width - BAR_WIDTH) / BAR_PITCH) + 1, 2)
}

/**
 * Returns the SVG path of `heights` (0 to 1) as vertical lines from edge to
 * edge, to be stroked `BAR_WIDTH` wide with round caps. A height of 0 is a dot.
 */
export function getBarsPath(
  heights: number[],
  width: number,
  height: number
): string {
  'worklet'
  const pitch = (width - BAR_WIDTH) / (heights.length - 1)
  let path = ''
  for (let index = 0; index < heights.length; index++) {
    // Android draws no cap on a line of zero length.
    const length = Math.max(heights[index] * height - BAR_WIDTH, 0.1)
    const x = BAR_WIDTH / 2 + index * pitch
    const top = (height - length) / 2
    path += `M${x.toFixed(2)} ${top.toFixed(2)}v${length.toFixed(2)}`
  }
  return path
}

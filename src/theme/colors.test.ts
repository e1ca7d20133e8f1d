import { darkTheme, lightTheme, type Theme } from './colors'

const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHIC_CONTRAST = 3

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast([foreground, background]: string[]) {
  const luminances = [getLuminance(foreground), getLuminance(background)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function findPairsBelow(minContrast: number, pairs: string[][]) {
  return pairs.filter((pair) => !(getContrast(pair) >= minContrast))
}

function pairWithSurfaces({ surface }: Theme, colors: string[]) {
  const { background, raised, card, control, selected } = surface
  return colors.flatMap((color) =>
    [background, raised, card, control, selected].map((fill) => [color, fill])
  )
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme meets WCAG AA', (_, theme) => {
  const { accent, status, surface, text } = theme

  test('for text on every surface', () => {
    const colors = [
      text.title,
      text.body,
      text.muted,
      accent.onTonal,
      status.error.text,
    ]

    expect(
      findPairsBelow(MIN_TEXT_CONTRAST, pairWithSurfaces(theme, colors))
    ).toEqual([])
  })

  test('for badges and notices', () => {
    const pairs = Object.values(status).map((tone) => [tone.text, tone.fill])

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([])
  })

  test('for the labels of filled controls', () => {
    const pairs = [
      [accent.onSolid, accent.solid],
      [accent.onTonal, accent.tonal],
      [text.inverse, status.error.text],
      [text.inverse, surface.inverse],
      [text.title, surface.thumb],
    ]

    expect(findPairsBelow(MIN_TEXT_CONTRAST, pairs)).toEqual([])
  })

  test('for waveforms and progress on every surface', () => {
    const colors = [...Object.values(theme.audioVersion), accent.solid]

    expect(
      findPairsBelow(MIN_GRAPHIC_CONTRAST, pairWithSurfaces(theme, colors))
    ).toEqual([])
  })
})

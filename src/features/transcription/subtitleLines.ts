import { getTextWidth, splitAtLineBreaks } from './words'

/** The line length that subtitle style guides commonly allow. */
export const MAX_LINE_WIDTH = 42

/** Returns `text` as one line, or as the two most even lines when it is too wide. */
export function wrapSubtitle(text: string): string[] {
  const totalWidth = getTextWidth(text)
  if (totalWidth <= MAX_LINE_WIDTH) return [text]

  let firstLine = ''
  let firstWidth = 0
  for (const piece of splitAtLineBreaks(text)) {
    const pieceWidth = getTextWidth(piece)
    if (firstLine && firstWidth + pieceWidth / 2 > totalWidth / 2) break
    firstLine += piece
    firstWidth += pieceWidth
  }
  const secondLine = text.slice(firstLine.length).trim()
  return secondLine ? [firstLine, secondLine] : [firstLine]
}

export function fitsSubtitle(text: string): boolean {
  return (
    text.length <= 2 * MAX_LINE_WIDTH + 1 &&
    wrapSubtitle(text).every((line) => getTextWidth(line) <= MAX_LINE_WIDTH)
  )
}

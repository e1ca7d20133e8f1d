export type ByteOrder = 'little' | 'big'

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0))
}

/** Encodes an unsigned integer; arithmetic, as bit operators stop at 32 bits. */
export function encodeUnsigned(
  value: number,
  byteCount: number,
  byteOrder: ByteOrder
): number[] {
  const bytes = Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** index) % 256
  )
  return byteOrder === 'little' ? bytes : bytes.reverse()
}

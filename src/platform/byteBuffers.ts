/** Returns exactly the bytes of `view`, since Nitro passes whole buffers. */
export function toArrayBuffer(view: ArrayBufferView): ArrayBuffer {
  const buffer = view.buffer as ArrayBuffer
  if (view.byteLength === buffer.byteLength) return buffer
  return buffer.slice(view.byteOffset, view.byteOffset + view.byteLength)
}

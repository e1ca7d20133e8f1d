import type { AacEncoder } from '@/services/audioCodecs'
import type { FileStorage } from '@/services/fileStorage'

/** Encodes with mediabunny, in Node and the browser. Loads it on first use. */
export function createAacEncoder(fileStorage: FileStorage): AacEncoder {
  return {
    async openStream(uri, settings) {
      const { openAacStream } = await import('./aacStream')
      return openAacStream(fileStorage, uri, settings)
    },
  }
}

import type { Library } from '@/features/recordings/library'
import { normalizeSearchQuery } from './searchText'
import { createTimeSlicer } from './timeSlicer'
import type { TranscriptTarget, TranscriptVersion } from './transcript'
import type { TranscriptStorage } from './transcriptStorage'

export interface LibrarySearch {
  /** Returns the ids of the recordings with `query` in a finished transcript. */
  searchTranscripts(query: string): Promise<Set<string>>
  setSearchText(target: TranscriptTarget, searchText: string): void
}

/** Reads each transcript's normalized text once, on the first search. */
export function createLibrarySearch(
  library: Library,
  storage: TranscriptStorage
): LibrarySearch {
  const textsById = new Map<
    string,
    Partial<Record<TranscriptVersion, string>>
  >()
  let loading: Promise<void> | undefined

  function setSearchText(
    { recordingId, version }: TranscriptTarget,
    searchText: string
  ): void {
    const texts = textsById.get(recordingId)
    textsById.set(recordingId, { ...texts, [version]: searchText })
  }

  async function loadTexts(): Promise<void> {
    const slicer = createTimeSlicer()
    for (const target of await storage.listTargets('finished')) {
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
      // An unreadable transcript must not hide the matches in the others.
      const text = await storage.readSearchText(target).catch(() => null)
      const isCached = textsById.get(target.recordingId)?.[target.version]
      if (text !== null && isCached === undefined) setSearchText(target, text)
    }
  }

  return {
    setSearchText,

    async searchTranscripts(query) {
      const recordingIds = new Set<string>()
      const pattern = normalizeSearchQuery(query)
      if (pattern === '') return recordingIds
      loading ??= loadTexts().catch((error: unknown) => {
        loading = undefined
        throw error
      })
      await loading

      const slicer = createTimeSlicer()
      for (const [recordingId, texts] of textsById) {
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
        if (!library.getRecording(recordingId)) textsById.delete(recordingId)
        else if (Object.values(texts).some((text) => text.includes(pattern))) {
          recordingIds.add(recordingId)
        }
      }
      return recordingIds
    },
  }
}

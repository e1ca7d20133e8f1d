import type { AppStores } from '@/features/appStores'
import {
  normalizeSearchQuery,
  normalizeSearchText,
} from '@/features/transcription/searchText'

export interface SearchResult {
  /** Title matches first, each group newest first. */
  recordingIds: string[]
  /** The recordings that match only by a transcript. */
  transcriptMatchIds: Set<string>
}

/** Ignores case and accents. Unreadable transcripts leave the title matches. */
export async function searchLibrary(
  { library, transcription }: Pick<AppStores, 'library' | 'transcription'>,
  query: string
): Promise<SearchResult> {
  const transcriptIds = await transcription
    .searchTranscripts(query)
    .catch(() => new Set<string>())
  const { recordings, recordingIds } = library.store.getState()
  const pattern = normalizeSearchQuery(query)
  const titleMatchIds: string[] = []
  const transcriptMatchIds = new Set<string>()
  for (const id of recordingIds) {
    if (normalizeSearchText(recordings[id].title).includes(pattern))
      titleMatchIds.push(id)
    else if (transcriptIds.has(id)) transcriptMatchIds.add(id)
  }
  return {
    recordingIds: [...titleMatchIds, ...transcriptMatchIds],
    transcriptMatchIds,
  }
}

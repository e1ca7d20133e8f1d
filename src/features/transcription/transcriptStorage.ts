import { z } from 'zod'
import type { Library } from '@/features/recordings/library'
import { createTimeSlicer } from './timeSlicer'
import {
  draftHeaderSchema,
  segmentSchema,
  transcriptHeaderSchema,
  TRANSCRIPT_VERSIONS,
  type Draft,
  type Segment,
  type Transcript,
  type TranscriptTarget,
  type VersionTranscripts,
} from './transcript'

/** About 25 KB, which bounds both the write per chunk and the parse per read. */
const SEGMENTS_PER_PAGE = 200

const pageSchema = z.array(segmentSchema)
const storedDraftSchema = draftHeaderSchema.extend({ segmentCount: z.int() })
const storedTranscriptSchema = transcriptHeaderSchema.extend({
  segmentCount: z.int(),
  searchText: z.string(),
})

type HeaderName = 'draft' | 'finished'

/**
 * Stores segments in pages, and then a header that counts them. The header is
 * the commit point: after a crash, segments beyond its count are ignored.
 * Reads give `null` for a corrupt transcript and reject for a newer format.
 */
export interface TranscriptStorage {
  listTargets(headerName: HeaderName): Promise<TranscriptTarget[]>
  readTranscripts(target: TranscriptTarget): Promise<VersionTranscripts>
  readSearchText(target: TranscriptTarget): Promise<string | null>
  /** Writes only the pages that hold segments from `firstNewIndex` on. */
  writeDraft(
    target: TranscriptTarget,
    draft: Draft,
    firstNewIndex: number
  ): Promise<void>
  /** Makes a draft whose pages are all written the finished transcript. */
  writeFinished(
    target: TranscriptTarget,
    transcript: Transcript,
    searchText: string
  ): Promise<void>
  /** Removes the draft, and every page that is not the finished transcript's. */
  removeDraft(target: TranscriptTarget): Promise<void>
}

function getName(
  { version }: Pick<TranscriptTarget, 'version'>,
  name: HeaderName | `pages/${string}`
): string {
  return `transcript/${version}/${name}`
}

export function createTranscriptStorage(library: Library): TranscriptStorage {
  function readFinishedHeader(
    target: TranscriptTarget
  ): Promise<z.infer<typeof storedTranscriptSchema> | null> {
    const name = getName(target, 'finished')
    return library.readAttachment(
      target.recordingId,
      name,
      storedTranscriptSchema
    )
  }

  async function readSegments(
    target: TranscriptTarget,
    { id, segmentCount }: { id: string; segmentCount: number }
  ): Promise<Segment[] | null> {
    const slicer = createTimeSlicer()
    const segments: Segment[] = []
    for (let index = 0; index * SEGMENTS_PER_PAGE < segmentCount; index++) {
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
      const name = getName(target, `pages/${id}/${index}`)
      const page = await library.readAttachment(
        target.recordingId,
        name,
        pageSchema
      )
      segments.push(...(page ?? []))
    }
    return segments.length < segmentCount
      ? null
      : segments.slice(0, segmentCount)
  }

  async function readFinished(
    target: TranscriptTarget
  ): Promise<Transcript | null> {
    const header = await readFinishedHeader(target)
    const segments = header && (await readSegments(target, header))
    return segments && { ...transcriptHeaderSchema.parse(header), segments }
  }

  async function readDraft(target: TranscriptTarget): Promise<Draft | null> {
    const name = getName(target, 'draft')
    const header = await library.readAttachment(
      target.recordingId,
      name,
      storedDraftSchema
    )
    const segments = header && (await readSegments(target, header))
    return segments && { ...draftHeaderSchema.parse(header), segments }
  }

  return {
    async listTargets(headerName) {
      return [...(await library.listAttachments())].flatMap(
        ([recordingId, names]) =>
          TRANSCRIPT_VERSIONS.filter((version) =>
            names.includes(getName({ version }, headerName))
          ).map((version) => ({ recordingId, version }))
      )
    },

    async readTranscripts(target) {
      const finished = await readFinished(target)
      const draft = await readDraft(target)
      // The ids are equal after a crash between `writeFinished` and `removeDraft`.
      return { finished, draft: draft?.id === finished?.id ? null : draft }
    },

    readSearchText: async (target) =>
      (await readFinishedHeader(target))?.searchText ?? null,

    async writeDraft(target, { segments, ...header }, firstNewIndex) {
      let startIndex = firstNewIndex
      while (startIndex < segments.length) {
        const pageIndex = Math.floor(startIndex / SEGMENTS_PER_PAGE)
        const endIndex = (pageIndex + 1) * SEGMENTS_PER_PAGE
        await library.writeAttachment(
          target.recordingId,
          getName(target, `pages/${header.id}/${pageIndex}`),
          segments.slice(endIndex - SEGMENTS_PER_PAGE, endIndex)
        )
        startIndex = endIndex
      }
      await library.writeAttachment(
        target.recordingId,
        getName(target, 'draft'),
        {
          ...header,
          segmentCount: segments.length,
        }
      )
    },

    writeFinished: (target, { segments, ...header }, searchText) =>
      library.writeAttachment(target.recordingId, getName(target, 'finished'), {
        ...header,
        segmentCount: segments.length,
        searchText,
      }),

    async removeDraft(target) {
      const { recordingId } = target
      const finished = await readFinishedHeader(target)
      const keptPrefix = finished && getName(target, `pages/${finished.id}/`)
      const names = (await library.listAttachments()).get(recordingId) ?? []
      const pageNames = names.filter(
        (name) =>
          name.startsWith(getName(target, 'pages/')) &&
          !(keptPrefix && name.startsWith(keptPrefix))
      )
      // The draft goes last: while it exists, a launch repeats this removal.
      await library.removeAttachments(recordingId, [
        ...pageNames,
        getName(target, 'draft'),
      ])
    },
  }
}

import { z } from 'zod'
import { parseValue } from '@/features/storage/storedValue'
import type { Services } from '@/services/services'
import { recordingSchema, type Recording } from './recording'
import { listRecordingDirectories } from './recordingFiles'
import { getKey, parseKeys, RECORD_NAME } from './recordKeys'

/** Replaces a record while its files are incomplete or being deleted. */
export const TOMBSTONE = 'tombstone'

const recordSchema = z.union([recordingSchema, z.literal(TOMBSTONE)])

export interface StoredRecords {
  recordings: Recording[]
  tombstoneIds: string[]
  /** The record is corrupt, or absent although its directory exists. */
  recoverableIds: string[]
  newerFormatCount: number
}

/** Classifies every record and recording directory, and changes nothing. */
export async function readRecords({
  keyValueStorage,
  fileStorage,
}: Pick<Services, 'keyValueStorage' | 'fileStorage'>): Promise<StoredRecords> {
  const recordIds = parseKeys(await keyValueStorage.getAllKeys())
    .filter(({ name }) => name === RECORD_NAME)
    .map(({ id }) => id)
  const values = await keyValueStorage.getMany(
    recordIds.map((id) => getKey(id, RECORD_NAME))
  )
  const directoryIds = await listRecordingDirectories(fileStorage)

  const records: StoredRecords = {
    recordings: [],
    tombstoneIds: [],
    recoverableIds: [],
    newerFormatCount: 0,
  }
  for (const id of new Set([...recordIds, ...directoryIds])) {
    const json = values[getKey(id, RECORD_NAME)] ?? null
    const parsed = parseValue(json, recordSchema)
    if (parsed.status === 'newer') records.newerFormatCount += 1
    else if (parsed.status !== 'valid') records.recoverableIds.push(id)
    else if (parsed.value === TOMBSTONE) records.tombstoneIds.push(id)
    else records.recordings.push(parsed.value)
  }
  return records
}

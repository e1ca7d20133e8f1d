import { getDryGain, type DenoiseMethod } from '@/audio/cleanupSettings'
import type { MeasuredPcmFile, RecordingAudio } from '@/audio/recordingAudio'
import type { FileStorage } from '@/services/fileStorage'
import type { Recording } from './recording'

const RECORDINGS_PATH = 'recordings'

/** Returns the ids that have a directory, leaving out files such as .DS_Store. */
export async function listRecordingDirectories(
  fileStorage: FileStorage
): Promise<string[]> {
  const names = await fileStorage.listDirectory(
    fileStorage.getDataUri(RECORDINGS_PATH)
  )
  return names.filter((name) => !name.startsWith('.'))
}

export function getRecordingDirectoryUri(
  fileStorage: FileStorage,
  recordingId: string
): string {
  return fileStorage.getDataUri(`${RECORDINGS_PATH}/${recordingId}`)
}

export function getSourceUri(
  fileStorage: FileStorage,
  { id, sourceFileName }: Pick<Recording, 'id' | 'sourceFileName'>
): string {
  return `${getRecordingDirectoryUri(fileStorage, id)}/${sourceFileName}`
}

/** Returns the directory of everything that the source can reproduce. */
export function getDerivedDirectoryUri(
  fileStorage: FileStorage,
  recordingId: string
): string {
  return `${getRecordingDirectoryUri(fileStorage, recordingId)}/derived`
}

export interface PcmUris {
  directoryUri: string
  uri: string
  levelsUri: string
}

/** Locates the decoded original, or the output of one denoising method. */
export function getPcmUris(
  fileStorage: FileStorage,
  recordingId: string,
  name: 'original' | DenoiseMethod
): PcmUris {
  const directoryUri = `${getDerivedDirectoryUri(fileStorage, recordingId)}/${name}`
  return {
    directoryUri,
    uri: `${directoryUri}/samples.pcm`,
    levelsUri: `${directoryUri}/levels.bin`,
  }
}

export function getPcmFile(
  fileStorage: FileStorage,
  { id, analysis, sampleRate, channels }: Recording,
  name: 'original' | DenoiseMethod
): MeasuredPcmFile {
  if (!analysis) throw new Error(`recording ${id} has no analysis`)
  const { uri, levelsUri } = getPcmUris(fileStorage, id, name)
  const { sampleFormat, frameCount } = analysis
  const format = { sampleRate, channelCount: channels, sampleFormat }
  return { uri, levelsUri, format, frameCount }
}

/** Describes the audio of an analyzed recording at its current strength. */
export function getRecordingAudio(
  fileStorage: FileStorage,
  recording: Recording
): RecordingAudio {
  const { cleanup } = recording
  return {
    original: getPcmFile(fileStorage, recording, 'original'),
    denoised: cleanup && getPcmFile(fileStorage, recording, cleanup.method),
    dryGain: cleanup ? getDryGain(cleanup.strength) : 1,
  }
}

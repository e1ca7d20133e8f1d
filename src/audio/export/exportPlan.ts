import type { PcmFile } from '@/audio/pcm'
import type { StreamFormat } from '@/audio/resampling/frameSource'
import { aiffEncoder } from './aiffEncoder'
import type { AudioEncoder } from './audioEncoder'
import { m4aEncoder } from './m4aEncoder'
import { wavEncoder } from './wavEncoder'

/** Each is also the file's extension. */
export const EXPORT_FORMATS = ['m4a', 'wav', 'aiff'] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

const ENCODERS: Record<ExportFormat, AudioEncoder> = {
  m4a: m4aEncoder,
  wav: wavEncoder,
  aiff: aiffEncoder,
}

/** What an export will write, known before anything is read. */
export interface ExportPlan {
  encoder: AudioEncoder
  output: StreamFormat
  fileBytes: number
  isResampled: boolean
  isDownmixed: boolean
  isTooLarge: boolean
}

export function planExport(
  { format: { sampleRate, channelCount }, frameCount }: PcmFile,
  exportFormat: ExportFormat
): ExportPlan {
  const encoder = ENCODERS[exportFormat]
  const output = encoder.getOutputFormat({
    sampleRate,
    channelCount,
    frameCount,
  })
  const fileBytes = encoder.getFileBytes(output)
  return {
    encoder,
    output,
    fileBytes,
    isResampled: output.sampleRate !== sampleRate,
    isDownmixed: output.channelCount !== channelCount,
    isTooLarge: fileBytes > encoder.maxFileBytes,
  }
}

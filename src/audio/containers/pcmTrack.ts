export interface SampleEncoding {
  kind: 'signed' | 'unsigned' | 'float' | 'alaw' | 'mulaw'
  bytesPerSample: number
  isLittleEndian: boolean
}

/** The location and layout of the samples in an uncompressed file. */
export interface PcmTrack {
  encoding: SampleEncoding
  sampleRate: number
  channelCount: number
  dataOffset: number
  dataByteCount: number
}

import type { ExternalFile, FilePicker } from '@/services/system'

const filesByUri = new Map<string, File>()

export function getExternalBlob(uri: string): File | undefined {
  return filesByUri.get(uri)
}

export function registerExternalFile(file: File): ExternalFile {
  const uri = `external:${crypto.randomUUID()}`
  filesByUri.set(uri, file)
  return {
    uri,
    name: file.name,
    release: async () => void filesByUri.delete(uri),
  }
}

export const browserFilePicker: FilePicker = {
  pickAudioFiles: () =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      Object.assign(input, { type: 'file', accept: 'audio/*', multiple: true })
      input.onchange = () =>
        resolve(Array.from(input.files ?? [], registerExternalFile))
      input.oncancel = () => resolve([])
      input.click()
    }),
}

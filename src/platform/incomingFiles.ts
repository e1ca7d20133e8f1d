import type { IncomingFiles as IncomingFileQueue } from '@stillvoice/audio'
import type { ExternalFile, IncomingFiles } from '@/services/system'

/** Files stay in the native `queue` for as long as nothing subscribes. */
export function createIncomingFiles(queue: IncomingFileQueue): IncomingFiles {
  let currentListener: ((files: ExternalFile[]) => void) | null = null
  const undeliveredFiles: ExternalFile[] = []

  async function deliverFiles(): Promise<void> {
    if (!currentListener) return
    for (const { uri, name = null } of await queue.takeFiles()) {
      const release = (): Promise<void> => queue.releaseFile(uri)
      undeliveredFiles.push({ uri, name, release })
    }
    // The listener may have unsubscribed while the files were being taken.
    if (undeliveredFiles.length > 0)
      currentListener?.(undeliveredFiles.splice(0))
  }

  queue.setQueueListener(() => void deliverFiles())

  return {
    subscribe(listener) {
      currentListener = listener
      void deliverFiles()
      return () => {
        if (currentListener === listener) currentListener = null
      }
    },
  }
}

import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker'
import type { FilePicker } from '@/services/system'

/** The user closed the picker, or tapped Import while it was opening. */
const NO_SELECTION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
]

export function createFilePicker(): FilePicker {
  return {
    async pickAudioFiles() {
      try {
        const files = await pick({
          // The default mode copies a file before the app can reject it.
          mode: 'open',
          type: [types.audio],
          allowMultiSelection: true,
        })
        return files.map(({ uri, name }) => ({
          uri,
          name,
          async release() {
            await releaseSecureAccess([uri])
          },
        }))
      } catch (error) {
        if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) {
          return []
        }
        throw error
      }
    },
  }
}

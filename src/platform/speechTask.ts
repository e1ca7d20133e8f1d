import type { SpeechRecognition, SpeechTask } from '@stillvoice/speech'
import { throwIfCancelled } from '@/services/cancellation'
import { AppError } from '@/services/errors'
import { rethrowNativeError } from './nativeErrors'

/**
 * Runs `startOperation` on a new native task. When `signal` aborts, cancels the
 * task and rejects with `cancelled`, without waiting for the system to stop.
 */
export async function runSpeechTask<Result>(
  recognition: SpeechRecognition,
  signal: AbortSignal,
  startOperation: (task: SpeechTask) => Promise<Result>
): Promise<Result> {
  throwIfCancelled(signal)
  const task = recognition.createTask()
  let handleAbort = (): void => undefined
  const cancellation = new Promise<never>((_resolve, reject) => {
    handleAbort = () => {
      task.cancel()
      reject(new AppError('cancelled', 'signal was aborted'))
    }
  })
  signal.addEventListener('abort', handleAbort)
  try {
    return await Promise.race([startOperation(task), cancellation])
  } catch (error) {
    return rethrowNativeError(error)
  } finally {
    signal.removeEventListener('abort', handleAbort)
  }
}

import { useState } from 'react'
import type { DenoiseMethod } from '@/audio/cleanupSettings'
import { useAppStores } from '@/features/appStoresContext'
import type { StartResult } from '@/features/cleaning/cleaner'
import { toFailure, type Failure } from '@/services/errors'
import { usePaywall } from './usePaywall'

export interface CleaningStarter {
  /** Resolves to whether a job started, after the Paywall if the limit is reached. */
  startCleaning(recordingId: string, method?: DenoiseMethod): Promise<boolean>
  /** Like `startCleaning`, but repeats the step that failed. */
  retry(recordingId: string): Promise<boolean>
  isStarting: boolean
  /** Why the last attempt was refused, e.g. `storage_full`. */
  failure: Failure | null
}

export function useStartCleaning(): CleaningStarter {
  const { cleaner, recordingActions } = useAppStores()
  const openPaywall = usePaywall()
  const [isStarting, setIsStarting] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)

  async function runRequest(
    request: () => Promise<StartResult | null>
  ): Promise<boolean> {
    setFailure(null)
    setIsStarting(true)
    const result = await request().catch((error: unknown): StartResult => ({
      outcome: 'refused',
      failure: toFailure(error),
    }))
    setIsStarting(false)
    if (result?.outcome === 'limit_reached') {
      return (await openPaywall('limit')) && runRequest(request)
    }
    if (result?.outcome === 'refused') {
      setFailure(result.failure)
      return false
    }
    return true
  }

  return {
    startCleaning: (id, method) =>
      runRequest(() => cleaner.startCleaning(id, method)),
    retry: (id) => runRequest(() => recordingActions.retryRecording(id)),
    isStarting,
    failure,
  }
}

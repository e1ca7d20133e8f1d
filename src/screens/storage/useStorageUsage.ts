import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import type { StorageUsage } from '@/features/recordings/recordingActions'

export type StorageSummary =
  | { status: 'loading' | 'failed' }
  | {
      status: 'ready'
      usages: StorageUsage[]
      totalBytes: number
      derivedBytes: number
    }

function summarizeUsages(usages: StorageUsage[]): StorageSummary {
  return {
    status: 'ready',
    usages,
    totalBytes: usages.reduce((sum, usage) => sum + usage.totalBytes, 0),
    derivedBytes: usages.reduce((sum, usage) => sum + usage.derivedBytes, 0),
  }
}

/** Measures again when the screen regains the focus or a recording changes. */
export function useStorageUsage(): StorageSummary {
  const { library, recordingActions } = useAppStores()
  const recordings = useStore(library.store, (state) => state.recordings)
  const isFocused = useIsFocused()
  const [summary, setSummary] = useState<StorageSummary>({ status: 'loading' })

  useEffect(() => {
    if (!isFocused) return
    let isCurrent = true
    void recordingActions
      .getStorageUsage()
      .then(summarizeUsages, (): StorageSummary => ({ status: 'failed' }))
      .then((nextSummary) => isCurrent && setSummary(nextSummary))
    return () => {
      isCurrent = false
    }
  }, [recordingActions, recordings, isFocused])

  return summary
}

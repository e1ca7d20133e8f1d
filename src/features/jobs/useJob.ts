import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import { getJobKey, type JobKind, type JobState } from './jobRunner'

export function useJob(
  recordingId: string,
  kind: JobKind
): JobState | undefined {
  const { jobs } = useAppStores()
  return useStore(jobs.store, (states) => states[getJobKey(recordingId, kind)])
}

import { useCallback, useEffect, useState } from 'react'
import { useAppStores } from '@/features/appStoresContext'
import {
  compareTranscripts,
  type Comparison,
} from '@/features/transcription/differences'
import type {
  RecordingTranscripts,
  TranscriptVersion,
} from '@/features/transcription/transcript'
import { useAsyncResult } from './useAsyncResult'

/** The context that is played around a difference. */
const LEAD_IN_SEC = 1.5
const LEAD_OUT_SEC = 2.5

export interface Differences {
  /** `null` until both transcripts are finished and compared. */
  comparison: Comparison | null
  /** `null` unless the user is stepping through them. */
  differenceIndex: number | null
  /** Plays the first difference from the playhead on. */
  openDifferences(): void
  closeDifferences(): void
  /** Plays the next or previous one, and wraps around at both ends. */
  stepDifference(direction: 1 | -1): void
  replayDifference(version: TranscriptVersion): void
}

export function useDifferences(
  transcripts: RecordingTranscripts | undefined
): Differences {
  const { player } = useAppStores()
  const original = transcripts?.original.finished
  const cleaned = transcripts?.cleaned.finished
  const comparison = useAsyncResult(
    useCallback(
      () =>
        original && cleaned
          ? compareTranscripts(original.segments, cleaned.segments)
          : null,
      [original, cleaned]
    )
  )
  const [selection, setSelection] = useState<{
    comparison: Comparison
    index: number
  } | null>(null)
  const differenceIndex =
    selection?.comparison === comparison ? selection.index : null
  const differences = comparison?.differences ?? []

  useEffect(() => {
    if (!selection) return
    const { lastWordMs } = selection.comparison.differences[selection.index]
    const { seekCount } = player.store.getState()
    const unsubscribe = player.store.subscribe((state) => {
      const hasSeeked = state.seekCount !== seekCount
      if (!hasSeeked && state.positionSec < lastWordMs / 1000 + LEAD_OUT_SEC)
        return
      unsubscribe()
      // After a seek, playback is the user's again.
      if (!hasSeeked) player.pause()
    })
    return unsubscribe
  }, [player, selection])

  function playDifference(index: number): void {
    if (!comparison) return
    setSelection({ comparison, index })
    player.seekTo(differences[index].timeMs / 1000 - LEAD_IN_SEC)
    player.play()
  }

  return {
    comparison,
    differenceIndex,
    openDifferences() {
      const positionMs = 1000 * player.store.getState().positionSec
      playDifference(
        Math.max(
          0,
          differences.findIndex(({ timeMs }) => timeMs >= positionMs)
        )
      )
    },
    closeDifferences: () => setSelection(null),
    stepDifference(direction) {
      playDifference(
        ((differenceIndex ?? 0) + direction + differences.length) %
          differences.length
      )
    },
    replayDifference(version) {
      player.selectVersion(version)
      playDifference(differenceIndex ?? 0)
    },
  }
}

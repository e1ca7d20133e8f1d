import type { IconName } from '@/components/Icon'
import type { SetupStep } from '@/features/transcription/speechSetup'
import type { Tone } from '@/theme'

interface StepAppearance {
  icon: IconName
  tone: Tone
  /** What the dialog shows below its message. */
  content?: 'language' | 'progress'
}

export const STEP_APPEARANCES: Record<SetupStep, StepAppearance> = {
  unsupported_device: { icon: 'captions-off', tone: 'neutral' },
  unsupported_language: {
    icon: 'languages',
    tone: 'accent',
    content: 'language',
  },
  check_failed: { icon: 'circle-alert', tone: 'error' },
  consent: { icon: 'download', tone: 'accent', content: 'language' },
  offline: { icon: 'wifi-off', tone: 'warning', content: 'language' },
  downloading: { icon: 'download', tone: 'accent', content: 'progress' },
  stalled: { icon: 'hourglass', tone: 'warning', content: 'progress' },
  scheduled: { icon: 'clock', tone: 'accent' },
  download_failed: { icon: 'circle-alert', tone: 'error', content: 'language' },
  download_refused: { icon: 'ban', tone: 'error', content: 'language' },
  permission_rationale: { icon: 'mic', tone: 'accent' },
  permission_denied: { icon: 'mic-off', tone: 'warning' },
  ready: { icon: 'captions', tone: 'accent', content: 'language' },
}

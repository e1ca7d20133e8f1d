import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import type { SetupStep } from '@/features/transcription/speechSetup'

const OLDEST_SYSTEM = Platform.OS === 'ios' ? 'iOS\u00a026' : 'Android\u00a014'

export function useStepMessage(step: SetupStep): string {
  const { t } = useTranslation('transcript')
  return t(`setup.${step}.message`, { system: OLDEST_SYSTEM })
}

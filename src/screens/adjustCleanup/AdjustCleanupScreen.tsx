import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { DenoiseMethod } from '@/audio/cleanupSettings'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { useIsPremium } from '@/features/premium/useEntitlement'
import { useRecording } from '@/features/recordings/useRecording'
import { useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useStartCleaning } from '@/navigation/useStartCleaning'
import { MethodSection } from './MethodSection'
import { StrengthSection } from './StrengthSection'

export function AdjustCleanupScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement | null {
  const { recordingId } = route.params
  const { t } = useTranslation(['recording', 'common'])
  const { formatFailure } = useFormatters()
  const isPremium = useIsPremium()
  const closeScreen = useCloseScreen()
  const { startCleaning, isStarting, failure } = useStartCleaning()
  const [chosenMethod, setChosenMethod] = useState<DenoiseMethod | null>(null)
  const { cleanup, cleaningRequest } = useRecording(recordingId) ?? {}

  useEffect(() => {
    if (!cleanup) closeScreen()
  }, [cleanup, closeScreen])
  if (!cleanup) return null

  const method = cleaningRequest?.method ?? chosenMethod ?? cleanup.method
  const needsCleaning = !cleaningRequest && method !== cleanup.method

  async function cleanAgain(): Promise<void> {
    if (await startCleaning(recordingId, method)) closeScreen()
  }

  return (
    <Sheet
      title={t('adjust.title')}
      subtitle={isPremium ? undefined : t('adjust.freeNote')}
      footer={
        needsCleaning ? (
          <>
            {failure && (
              <Notice tone="error" message={formatFailure(failure)} />
            )}
            <Button
              icon="sparkles"
              label={t('adjust.cleanAgain')}
              isLoading={isStarting}
              onPress={() => void cleanAgain()}
            />
          </>
        ) : (
          <Button label={t('common:done')} onPress={closeScreen} />
        )
      }
    >
      <StrengthSection recordingId={recordingId} cleanup={cleanup} />
      <MethodSection
        selectedMethod={method}
        currentMethod={cleanup.method}
        isCleaning={!!cleaningRequest}
        onChange={setChosenMethod}
      />
    </Sheet>
  )
}

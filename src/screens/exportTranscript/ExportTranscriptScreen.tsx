import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { OptionCard } from '@/components/OptionCard'
import { Sheet } from '@/components/Sheet'
import { useAppStores } from '@/features/appStoresContext'
import { useRecording } from '@/features/recordings/useRecording'
import {
  shareTranscript,
  TRANSCRIPT_FORMATS,
  type TranscriptFormat,
} from '@/features/transcription/shareTranscript'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { useTranscripts } from '@/features/transcription/useTranscripts'
import { joinDetails, useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { getLanguageName } from '@/screens/language/languageNames'
import { useFailureMessage } from '@/screens/transcript/useFailureMessage'
import { toFailure, type Failure } from '@/services/errors'
import { spacing } from '@/theme'

type ExportTranscriptScreenProps = StaticScreenProps<{
  recordingId: string
  version: TranscriptVersion
}>

export function ExportTranscriptScreen({
  route,
}: ExportTranscriptScreenProps): ReactElement {
  const { recordingId, version } = route.params
  const { t, i18n } = useTranslation(['transcript', 'common'])
  const { exporter } = useAppStores()
  const { formatTitle } = useFormatters()
  const closeScreen = useCloseScreen()
  const getFailureMessage = useFailureMessage()
  const title = formatTitle(useRecording(recordingId)?.title ?? '')
  const transcript = useTranscripts(recordingId)?.[version].finished
  const [format, setFormat] = useState<TranscriptFormat>('txt')
  const [isExporting, setIsExporting] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)
  const versionName = t(`common:audioVersion.${version}`)

  async function exportTranscript(): Promise<void> {
    if (!transcript) return
    setIsExporting(true)
    setFailure(null)
    try {
      await shareTranscript(
        exporter,
        recordingId,
        `${title} (${versionName})`,
        transcript.segments,
        format
      )
      closeScreen()
    } catch (error) {
      setFailure(toFailure(error))
      setIsExporting(false)
    }
  }

  return (
    <Sheet
      title={t('export.title')}
      subtitle={joinDetails(
        versionName,
        transcript && getLanguageName(transcript.language, i18n.language)
      )}
      footer={
        <Button
          icon="share"
          label={t('export.action', { format: format.toUpperCase() })}
          isDisabled={!transcript}
          isLoading={isExporting}
          onPress={() => void exportTranscript()}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('export.format')}
        style={styles.options}
      >
        {TRANSCRIPT_FORMATS.map((option) => (
          <OptionCard
            key={option}
            title={t(`export.${option}.name`)}
            description={t(`export.${option}.description`)}
            isSelected={option === format}
            onPress={() => setFormat(option)}
          />
        ))}
      </View>
      {failure && <Notice tone="error" message={getFailureMessage(failure)} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } })

import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { planExport, type ExportFormat } from '@/audio/export/exportPlan'
import { Button } from '@/components/Button'
import { ListGroup } from '@/components/ListGroup'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'
import { SwitchRow } from '@/components/SwitchRow'
import { useAppStores } from '@/features/appStoresContext'
import {
  getExportedVersion,
  isFormatLocked,
} from '@/features/export/exportRules'
import { useIsPremium } from '@/features/premium/useEntitlement'
import type { Recording } from '@/features/recordings/recording'
import { getPcmFile } from '@/features/recordings/recordingFiles'
import { joinDetails, useFormatters } from '@/i18n'
import { usePaywall } from '@/navigation/usePaywall'
import { spacing, useLayoutClass } from '@/theme'
import { FailureNotice, PlanNotice } from './ExportNotices'
import { ExportProgress } from './ExportProgress'
import { FormatOptions } from './FormatOptions'
import { useAudioExport } from './useAudioExport'

/** `recording` must be analyzed. */
export function ExportSheet({
  recording,
}: {
  recording: Recording
}): ReactElement {
  const { t } = useTranslation(['exportAudio', 'common'])
  const { formatChannels, formatDuration, formatSampleRate } = useFormatters()
  const { isLandscapePhone } = useLayoutClass()
  const { services } = useAppStores()
  const isPremium = useIsPremium()
  const openPaywall = usePaywall()
  const [format, setFormat] = useState<ExportFormat>('m4a')
  const [normalizeLoudness, setNormalizeLoudness] = useState(false)
  const { isExporting, failure, startExport, cancelExport, clearFailure } =
    useAudioExport(recording.id)

  const source = getPcmFile(services.fileStorage, recording, 'original')
  const plan = planExport(source, format)
  const columnStyle = isLandscapePhone && styles.column
  const formatName = format.toUpperCase()

  async function selectFormat(nextFormat: ExportFormat): Promise<void> {
    // Premium is not offered for a format that cannot hold the recording.
    const needsPurchase =
      isFormatLocked(nextFormat, isPremium) &&
      !planExport(source, nextFormat).isTooLarge
    if (needsPurchase && !(await openPaywall('format'))) return
    clearFailure()
    setFormat(nextFormat)
  }

  async function exportSelection(): Promise<void> {
    // A refund can lock the format after it was selected.
    if (isFormatLocked(format, isPremium) && !(await openPaywall('format')))
      return
    await startExport({ format, normalizeLoudness })
  }

  function renderAction(): ReactElement {
    if (isExporting) {
      return (
        <ExportProgress
          recordingId={recording.id}
          label={t('exporting', { format: formatName })}
          onCancel={cancelExport}
        />
      )
    }
    if (plan.isTooLarge) {
      return (
        <Button
          label={t('chooseWav')}
          onPress={() => void selectFormat('wav')}
        />
      )
    }
    return (
      <Button
        icon="share"
        label={t('export', { format: formatName })}
        onPress={() => void exportSelection()}
      />
    )
  }

  return (
    <Sheet
      title={t('title')}
      subtitle={joinDetails(
        t(`common:audioVersion.${getExportedVersion(recording)}`),
        formatDuration(recording.durationSec),
        formatChannels(recording.channels)
      )}
      footer={
        <>
          {failure ? (
            <FailureNotice failure={failure} />
          ) : (
            <PlanNotice source={source.format} plan={plan} />
          )}
          {renderAction()}
        </>
      }
    >
      <View style={isLandscapePhone ? styles.columns : styles.stack}>
        <View style={columnStyle}>
          <FormatOptions
            source={source}
            selectedFormat={format}
            isDisabled={isExporting}
            onSelect={(nextFormat) => void selectFormat(nextFormat)}
          />
        </View>
        <View style={columnStyle}>
          <ListGroup>
            <ListRow
              label={t('sampleRate')}
              value={t(plan.isResampled ? 'changedRate' : 'sameRate', {
                rate: formatSampleRate(plan.output.sampleRate),
                sourceRate: formatSampleRate(recording.sampleRate),
              })}
            />
            <SwitchRow
              label={t('normalize')}
              description={t('normalizeDetail')}
              value={normalizeLoudness}
              isDisabled={isExporting}
              onChange={setNormalizeLoudness}
            />
          </ListGroup>
        </View>
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
})

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { spacing } from '@/theme'

interface StepperRowProps {
  /** Selects the labels of the buttons. */
  subject: 'search' | 'differences'
  /** Such as "2 of 14"; screen readers announce each change. */
  status: string
  isDisabled?: boolean
  onStep(direction: 1 | -1): void
  onClose?(): void
}

export function StepperRow({
  subject,
  status,
  isDisabled,
  onStep,
  onClose,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation('transcript')
  useAnnouncement(status)
  return (
    <View style={styles.row}>
      <Typography
        variant={subject === 'search' ? 'label' : 'bodyStrong'}
        isTabular
        style={styles.status}
      >
        {status}
      </Typography>
      <IconButton
        icon="chevron-up"
        label={t(`${subject}.previous`)}
        isDisabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-down"
        label={t(`${subject}.next`)}
        isDisabled={isDisabled}
        onPress={() => onStep(1)}
      />
      {onClose && (
        <IconButton icon="x" label={t(`${subject}.close`)} onPress={onClose} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  status: { flex: 1 },
})

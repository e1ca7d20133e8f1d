import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { FloatingBar } from '@/components/FloatingBar'
import { useIsPremium } from '@/features/premium/useEntitlement'
import { useFilePicker } from '@/screens/import/useFilePicker'
import { useLayoutClass } from '@/theme'
import { FreeCounter } from './FreeCounter'

export function ImportBar({
  onHeightChange,
}: {
  onHeightChange(height: number): void
}): ReactElement {
  const { t } = useTranslation('library')
  const { isLandscapePhone } = useLayoutClass()
  const { pickFiles, isPicking } = useFilePicker()
  const isPremium = useIsPremium()
  return (
    <FloatingBar
      direction={isLandscapePhone ? 'row' : 'column'}
      onHeightChange={onHeightChange}
    >
      <Button
        label={t('import')}
        icon="file-up"
        isLoading={isPicking}
        onPress={pickFiles}
        style={isLandscapePhone && styles.button}
      />
      {!isPremium && <FreeCounter />}
    </FloatingBar>
  )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

import type { StaticScreenProps } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Typography } from '@/components/Typography'
import { useContentPadding } from '@/components/useContentPadding'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { spacing } from '@/theme'
import licenses from './licenses.json'

export function LicenseScreen({
  route,
}: StaticScreenProps<{ index: number }>): ReactElement {
  const { name, license, paragraphIndices } =
    licenses.components[route.params.index]
  return (
    <Screen>
      <ScreenHeader title={name} subtitle={license} onBack={useCloseScreen()} />
      <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
        {paragraphIndices.map((paragraphIndex, index) => (
          <Typography key={index} variant="label" selectable>
            {licenses.paragraphs[paragraphIndex]}
          </Typography>
        ))}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.md } })

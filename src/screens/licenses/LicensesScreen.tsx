import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from '@/components/Divider'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Typography } from '@/components/Typography'
import { useContentPadding } from '@/components/useContentPadding'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { spacing } from '@/theme'
import licenses from './licenses.json'

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} onBack={useCloseScreen()} />
      <FlashList
        data={licenses.components}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <ListRow
              label={item.name}
              description={item.license}
              onPress={() => navigation.navigate('License', { index })}
            />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Typography isMuted style={styles.introduction}>
            {t('licenses.introduction')}
          </Typography>
        }
        contentContainerStyle={useContentPadding()}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { marginBottom: spacing.sm },
  // Aligns the row's text, not its pressed area, with the gutter.
  row: { marginHorizontal: -spacing.lg },
})

import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { SearchField } from '@/components/SearchField'
import { Typography } from '@/components/Typography'
import { spacing, useLayoutClass } from '@/theme'
import { useLibraryViewStore } from './libraryView'

interface LibraryHeaderProps {
  hasSearch: boolean
  hasSettings: boolean
}

export function LibraryHeader({
  hasSearch,
  hasSettings,
}: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const navigation = useNavigation()
  const { isLandscapePhone, hasLargeText } = useLayoutClass()
  const viewStore = useLibraryViewStore()
  const query = useStore(viewStore, (view) => view.query)
  const searchField = hasSearch && (
    <SearchField
      placeholder={t(
        hasLargeText ? 'search.shortPlaceholder' : 'search.placeholder'
      )}
      value={query}
      onChangeText={(text) => viewStore.setState({ query: text })}
      style={isLandscapePhone ? styles.inlineSearch : styles.search}
    />
  )

  return (
    <View>
      <View style={styles.titleRow}>
        <Logo size={30} />
        <Typography
          variant="title"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {t('common:appName')}
        </Typography>
        {isLandscapePhone && searchField}
        {hasSettings && (
          <IconButton
            icon="settings"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
      {!isLandscapePhone && searchField}
    </View>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 56,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  title: { flex: 1 },
  search: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  inlineSearch: { flex: 2 },
})

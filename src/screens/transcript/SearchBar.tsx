import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { SearchField } from '@/components/SearchField'
import { useAndroidBack } from '@/navigation/useAndroidBack'
import { spacing } from '@/theme'
import { StepperRow } from './StepperRow'
import type { TranscriptSearch } from './useTranscriptSearch'

export function SearchBar({
  search,
}: {
  search: TranscriptSearch
}): ReactElement {
  const { t } = useTranslation('transcript')
  const { query, result, matchIndex } = search
  useAndroidBack(search.closeSearch)

  function getStatus(): string {
    if (!result || result.matchLength === 0) return ''
    if (matchIndex === null) return t('search.noMatches')
    return t('search.position', {
      position: matchIndex + 1,
      total: result.matchOffsets.length,
    })
  }

  return (
    <View style={styles.bar}>
      <View style={styles.fieldRow}>
        <SearchField
          autoFocus
          placeholder={t('search.open')}
          value={query}
          onChangeText={search.setQuery}
          style={styles.field}
        />
        <IconButton
          icon="x"
          label={t('search.close')}
          onPress={search.closeSearch}
        />
      </View>
      <View style={styles.stepper}>
        <StepperRow
          subject="search"
          status={getStatus()}
          isDisabled={matchIndex === null}
          onStep={search.stepMatch}
        />
      </View>
    </View>
  )
}

// The two parts share a line where it is wide enough, as on a rotated phone.
const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingVertical: spacing.xs,
  },
  fieldRow: {
    flexGrow: 3,
    flexBasis: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
  field: { flex: 1 },
  stepper: { flexGrow: 1, flexBasis: 200 },
})

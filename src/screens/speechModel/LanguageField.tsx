import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ListRow } from '@/components/ListRow'
import { useTranscriptionLanguageName } from '@/screens/language/useTranscriptionLanguageName'
import { createStyles, radius } from '@/theme'

export function LanguageField(): ReactElement {
  const { t } = useTranslation('transcript')
  const navigation = useNavigation()
  const languageName = useTranscriptionLanguageName()
  return (
    <View style={useStyles().field}>
      <ListRow
        label={t('language.label')}
        value={languageName ?? t('language.choose')}
        trailingIcon="chevrons-up-down"
        onPress={() => navigation.navigate('Language')}
      />
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  field: {
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: theme.line.border,
    overflow: 'hidden',
  },
}))

import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextField, type TextFieldProps } from './TextField'

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'autoFocus' | 'onSubmitEditing' | 'style'
> {
  /** Also the field's label for screen readers. */
  placeholder: string
  value: string
  onChangeText(text: string): void
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const theme = useTheme()
  return (
    <TextField
      {...props}
      role="searchbox"
      label={props.placeholder}
      icon="search"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          >
            <Icon name="circle-x" size={18} color={theme.text.muted} />
          </IconButton>
        )
      }
    />
  )
}

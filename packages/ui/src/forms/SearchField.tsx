import { useLingui } from '@lingui/react/macro'
import SearchIcon from 'lucide-react-native/icons/search'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Icon } from '../base/Icon'
import { IconButton } from '../base/IconButton'
import { Input, type InputProps } from './TextField'

interface SearchFieldProps extends InputProps {
  value: string
  onChangeText(text: string): void
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLingui()
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      leading={<Icon icon={SearchIcon} color="secondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            color="secondary"
            icon={XIcon}
            label={t`Clear`}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  )
}

import type { IssuerAdministrator } from '@keystow/core/certificates'
import {
  ButtonRow,
  Field,
  IconButton,
  Text,
  TextButton,
  TextField,
  type TextFieldProps,
  XStack,
  YStack,
} from '@keystow/ui'
import { t } from '@lingui/core/macro'
import PlusIcon from 'lucide-react-native/icons/plus'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'

const EMPTY_ADMINISTRATOR: IssuerAdministrator = { firstName: '', lastName: '', email: '', phone: '' }

interface AdministratorFieldsProps {
  value: readonly IssuerAdministrator[]
  error?: string
  onChange(value: IssuerAdministrator[]): void
}

export function AdministratorFields({ value, error, onChange }: AdministratorFieldsProps): ReactNode {
  function renderAdministrator(administrator: IssuerAdministrator, index: number): ReactNode {
    const position = index + 1
    const bindInput = (name: keyof IssuerAdministrator, field: string): TextFieldProps => ({
      label: field,
      'aria-label': t`${field} of administrator ${position}`,
      value: administrator[name],
      onChangeText: (text) =>
        onChange(value.map((other, otherIndex) => (otherIndex === index ? { ...other, [name]: text } : other))),
    })
    return (
      <YStack key={position} gap="3">
        <XStack>
          <Text variant="strong" fill>{t`Administrator ${position}`}</Text>
          <IconButton
            icon={XIcon}
            label={t`Remove administrator ${position}`}
            onPress={() => onChange(value.filter((_other, otherIndex) => otherIndex !== index))}
          />
        </XStack>
        <ButtonRow>
          <TextField autoCapitalize="words" {...bindInput('firstName', t`First name`)} />
          <TextField autoCapitalize="words" {...bindInput('lastName', t`Last name`)} />
        </ButtonRow>
        <TextField keyboardType="email-address" {...bindInput('email', t`E-mail`)} />
        <TextField keyboardType="phone-pad" {...bindInput('phone', t`Phone`)} />
      </YStack>
    )
  }

  return (
    <Field label={t`Administrators`} error={error}>
      {value.map(renderAdministrator)}
      <TextButton
        icon={PlusIcon}
        label={t`Add administrator`}
        onPress={() => onChange([...value, EMPTY_ADMINISTRATOR])}
      />
    </Field>
  )
}

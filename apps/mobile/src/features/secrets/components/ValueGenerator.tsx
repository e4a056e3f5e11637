import { type CharacterSetName, generateValue, MAX_GENERATED_LENGTH, MIN_GENERATED_LENGTH } from '@keystow/core/secrets'
import { Button, Card, CheckboxChips, Field, TextField } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import DicesIcon from 'lucide-react-native/icons/dices'
import { type ReactNode, useState } from 'react'
import { useServices } from '../../../services/Services'

export const DEFAULT_LENGTH = 32
export const DEFAULT_SET_NAMES: readonly CharacterSetName[] = ['uppercase', 'lowercase', 'digits', 'symbols']

export function ValueGenerator({ onGenerate }: { onGenerate(value: string): void }): ReactNode {
  const { t } = useLingui()
  const { crypto } = useServices()
  const [lengthText, setLengthText] = useState(String(DEFAULT_LENGTH))
  const [setNames, setSetNames] = useState(DEFAULT_SET_NAMES)

  const length = Number(lengthText)
  const isLengthValid = Number.isInteger(length) && length >= MIN_GENERATED_LENGTH && length <= MAX_GENERATED_LENGTH
  const setOptions = [
    { value: 'uppercase', label: t`A–Z` },
    { value: 'lowercase', label: t`a–z` },
    { value: 'digits', label: t`0–9` },
    { value: 'symbols', label: t`Symbols` },
  ] as const

  return (
    <Card gap="3" p="3.5" backgroundColor="background">
      <TextField
        label={t`Length`}
        keyboardType="number-pad"
        value={lengthText}
        error={isLengthValid ? undefined : t`Enter a number from ${MIN_GENERATED_LENGTH} to ${MAX_GENERATED_LENGTH}.`}
        onChangeText={setLengthText}
      />
      <Field label={t`Characters`} error={setNames.length === 0 ? t`Choose at least one set.` : undefined}>
        <CheckboxChips label={t`Characters`} options={setOptions} values={setNames} onChange={setSetNames} />
      </Field>
      <Button
        variant="secondary"
        icon={DicesIcon}
        label={t`Generate`}
        isDisabled={!isLengthValid || setNames.length === 0}
        onPress={() => onGenerate(generateValue(crypto, length, setNames))}
      />
    </Card>
  )
}

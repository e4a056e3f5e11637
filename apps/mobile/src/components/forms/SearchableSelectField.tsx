import { Field, type FieldProps, type Option, RadioRows, SearchField, SelectButton, Sheet, Text } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'

/** The sheet is not virtualised, so it draws only the first matches. */
const MAX_VISIBLE_COUNT = 100

interface OptionListProps<Value> {
  label: string
  /** Labels must be unique. The search reads labels and descriptions. */
  options: readonly Option<Value>[]
  /** A value that no option has shows the placeholder. */
  value: Value
  onChange(value: Value): void
  /** Shown in the sheet when there are no options. */
  emptyMessage?: string
}

function SearchableOptionList<Value>({ options, emptyMessage, ...choiceProps }: OptionListProps<Value>): ReactNode {
  const { t } = useLingui()
  const [query, setQuery] = useState('')
  const words = query.toLowerCase().split(/\s+/)
  const matches = options.filter(({ label, description = '' }) =>
    words.every((word) => `${label} ${description}`.toLowerCase().includes(word))
  )
  const matchCount = matches.length

  if (options.length === 0) return <Text color="secondary">{emptyMessage ?? t`There is nothing to choose from.`}</Text>
  return (
    <>
      <SearchField label={t`Search the list`} value={query} onChangeText={setQuery} />
      {matchCount > 0 ? (
        <RadioRows options={matches.slice(0, MAX_VISIBLE_COUNT)} {...choiceProps} />
      ) : (
        <Text color="secondary">{t`Nothing matches. Check the spelling.`}</Text>
      )}
      {matchCount > MAX_VISIBLE_COUNT && (
        <Text variant="caption">{t`Showing ${MAX_VISIBLE_COUNT} of ${matchCount}. Search to find the others.`}</Text>
      )}
    </>
  )
}

interface SearchableSelectFieldProps<Value> extends FieldProps, OptionListProps<Value> {
  placeholder?: string
  /** The options have not arrived yet. */
  isLoading?: boolean
}

/** A choice from a list that can be long, made in a sheet with a search field. */
export function SearchableSelectField<Value>({
  options,
  value,
  onChange,
  emptyMessage,
  placeholder,
  isLoading,
  ...fieldProps
}: SearchableSelectFieldProps<Value>): ReactNode {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const { label, error } = fieldProps
  const selectedLabel = options.find((option) => option.value === value)?.label
  const loadingText = isLoading ? t`Loading…` : undefined

  function selectValue(nextValue: Value): void {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <Field {...fieldProps}>
      <SelectButton
        label={label}
        text={selectedLabel ?? loadingText ?? placeholder ?? t`Choose`}
        isPlaceholder={selectedLabel === undefined}
        hasError={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SearchableOptionList
          label={label}
          options={options}
          value={value}
          emptyMessage={loadingText ?? emptyMessage}
          onChange={selectValue}
        />
      </Sheet>
    </Field>
  )
}

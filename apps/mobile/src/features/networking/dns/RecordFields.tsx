import {
  hasSingleRecord,
  MAX_RECORD_COUNT,
  RECORD_FIELDS,
  type RecordDraft,
  type RecordFieldFormat,
  type RecordSetDraft,
} from '@keystow/core/dns'
import { Divider, IconButton, Text, TextButton, TextField, type TextFieldProps, XStack, YStack } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import PlusIcon from 'lucide-react-native/icons/plus'
import XIcon from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { type Form, getFieldError } from '../../../components/forms/formHelpers'
import { getRecordFieldLabel, validateRecordField } from './recordSetForm'

// `decimal-pad` is avoided for addresses: in many locales it has a comma and no dot.
const INPUT_PROPS: Record<RecordFieldFormat, Partial<TextFieldProps>> = {
  ipv4: { keyboardType: 'numbers-and-punctuation', placeholder: '10.0.0.4' },
  ipv6: { keyboardType: 'ascii-capable', placeholder: 'fd00::4' },
  hostName: { keyboardType: 'url', placeholder: 'host.example.com' },
  uint16: { keyboardType: 'number-pad' },
  seconds: { keyboardType: 'number-pad' },
  text: { multiline: true },
}

export function RecordFields({ form }: { form: Form<RecordSetDraft> }): ReactNode {
  const { type, records } = form.values
  const recordsError = getFieldError(form, 'records')
  const setRecords = (nextRecords: RecordDraft[]): void => void form.setFieldValue('records', nextRecords)

  function renderRecord(record: RecordDraft, index: number): ReactNode {
    const position = index + 1
    const replaceRecord = (replacements: RecordDraft[]): void =>
      setRecords([...records.slice(0, index), ...replacements, ...records.slice(position)])
    return (
      <YStack key={position} gap="3">
        <Divider />
        {records.length > 1 && (
          <XStack my={-8}>
            <Text variant="strong" role="heading" fill>{t`Record ${position}`}</Text>
            <IconButton
              variant="plain"
              icon={XIcon}
              label={t`Remove record ${position}`}
              onPress={() => replaceRecord([])}
            />
          </XStack>
        )}
        {RECORD_FIELDS[type].map(({ name, format }) => (
          <TextField
            key={name}
            label={getRecordFieldLabel(name)}
            hint={name === 'email' ? t`An email address with a dot in place of the @.` : undefined}
            error={recordsError && validateRecordField(format, record[name])}
            isMonospace
            {...INPUT_PROPS[format]}
            value={record[name] ?? ''}
            onChangeText={(text) => replaceRecord([{ ...record, [name]: text }])}
          />
        ))}
      </YStack>
    )
  }

  return (
    <>
      {records.map(renderRecord)}
      {recordsError && records.length > 1 ? (
        <Text variant="caption" color="danger">
          {recordsError}
        </Text>
      ) : null}
      {records.length < (hasSingleRecord(type) ? 1 : MAX_RECORD_COUNT) && (
        <TextButton icon={PlusIcon} label={t`Add record`} onPress={() => setRecords([...records, {}])} />
      )}
    </>
  )
}

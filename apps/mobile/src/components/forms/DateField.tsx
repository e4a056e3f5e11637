import { Field, type FieldProps, IconButton, SelectButton } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { useServices } from '../../services/Services'
import { formatDateTime } from '../format/dates'
import { useNow } from '../hooks/useNow'

interface DateFieldProps extends FieldProps {
  value: number | null
  /** Shown while `value` is null. */
  emptyLabel: string
  onChange(value: number | null): void
  /** Shown below the control, such as chips with common periods. */
  children?: ReactNode
}

export function DateField({ value, emptyLabel, onChange, children, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useLingui()
  const { DateTimePicker } = useServices()
  const now = useNow()
  const [isPicking, setIsPicking] = useState(false)
  const { label, error } = fieldProps

  function selectTime(time: number): void {
    setIsPicking(false)
    onChange(time)
  }

  return (
    <Field {...fieldProps}>
      <SelectButton
        label={label}
        text={value === null ? emptyLabel : formatDateTime(value)}
        isPlaceholder={value === null}
        icon={CalendarIcon}
        hasError={error !== undefined}
        action={
          value !== null && (
            <IconButton
              variant="plain"
              color="secondary"
              icon={XIcon}
              label={t`Remove date: ${label}`}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      {children}
      {isPicking && (
        <DateTimePicker
          title={label}
          initialTime={value ?? now}
          onSelect={selectTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  )
}

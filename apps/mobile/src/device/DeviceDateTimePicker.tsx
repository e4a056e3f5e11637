import { Button, Sheet, useColors, useThemeName } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import NativePicker from '@react-native-community/datetimepicker'
import { type ReactNode, useState } from 'react'
import { Platform } from 'react-native'
import type { DateTimePickerProps } from '../services/DateTimePicker'

function IosDateTimePicker({ title, initialTime, onSelect, onCancel }: DateTimePickerProps): ReactNode {
  const { t } = useLingui()
  const [date, setDate] = useState(() => new Date(initialTime))
  return (
    <Sheet title={title} isOpen hasDraggableContent={false} onClose={onCancel}>
      <NativePicker
        mode="datetime"
        display="inline"
        value={date}
        themeVariant={useThemeName()}
        accentColor={useColors().accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button label={t`Done`} onPress={() => onSelect(date.getTime())} />
    </Sheet>
  )
}

/** Android has no combined picker, so a date dialog is followed by a time dialog. */
function AndroidDateTimePicker({ initialTime, onSelect, onCancel }: DateTimePickerProps): ReactNode {
  const [step, setStep] = useState<{ mode: 'date' | 'time'; date: Date }>(() => ({
    mode: 'date',
    date: new Date(initialTime),
  }))
  return (
    <NativePicker
      key={step.mode}
      mode={step.mode}
      value={step.date}
      onDismiss={onCancel}
      onValueChange={(_event, date) =>
        step.mode === 'date' ? setStep({ mode: 'time', date }) : onSelect(date.getTime())
      }
    />
  )
}

export const DeviceDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker

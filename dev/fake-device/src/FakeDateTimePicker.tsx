import type { DateTimePickerProps } from '@keystow/mobile/src/services/DateTimePicker'
import { Button, Sheet, TextField } from '@keystow/ui'
import dayjs from 'dayjs'
import { type ReactNode, useState } from 'react'

/** A text field stands in for the platform's date picker. */
export function FakeDateTimePicker({ title, initialTime, onSelect, onCancel }: DateTimePickerProps): ReactNode {
  const [initialText] = useState(dayjs(initialTime).format('YYYY-MM-DD HH:mm'))
  const [text, setText] = useState(initialText)
  return (
    <Sheet title={title} isOpen onClose={onCancel}>
      <TextField label="Date and time" defaultValue={initialText} onChangeText={setText} />
      <Button label="Done" isDisabled={!dayjs(text).isValid()} onPress={() => onSelect(dayjs(text).valueOf())} />
    </Sheet>
  )
}

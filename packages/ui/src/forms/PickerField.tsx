import { useLingui } from '@lingui/react/macro'
import { Picker, type PickerProps } from '@react-native-picker/picker'
import { type ReactNode, useState } from 'react'
import { Platform } from 'react-native'
import { Button } from '../base/Button'
import { XStack } from '../base/Stacks'
import { Sheet } from '../panels/Sheet'
import { useColors } from '../theme/ThemeProvider'
import { ControlFrame, Field, type FieldProps } from './Field'
import type { Option } from './Option'
import { SelectButton, SelectedValue } from './SelectButton'

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

const overlayStyle = { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0 } as const

/** The platform's picker for a short list: a wheel in a sheet on iOS, and a dialog elsewhere. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactNode {
  const { t } = useLingui()
  const colors = useColors()
  const [isOpen, setIsOpen] = useState(false)
  const { label, error } = fieldProps
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value

  const renderPicker = (props: PickerProps<Value>): ReactNode => (
    <Picker<Value>
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...props}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  )

  if (Platform.OS === 'ios') {
    return (
      <Field {...fieldProps}>
        <SelectButton
          label={label}
          text={selectedLabel}
          hasError={error !== undefined}
          onPress={() => setIsOpen(true)}
        />
        <Sheet title={label} isOpen={isOpen} hasDraggableContent={false} onClose={() => setIsOpen(false)}>
          {renderPicker({ itemStyle: { color: colors.text } })}
          <Button label={t`Done`} onPress={() => setIsOpen(false)} />
        </Sheet>
      </Field>
    )
  }

  // The native control cannot be styled, so it lies invisibly over the field and takes the press.
  return (
    <Field {...fieldProps}>
      <ControlFrame hasError={error !== undefined}>
        <XStack aria-hidden flex={1}>
          <SelectedValue text={selectedLabel} />
        </XStack>
        {renderPicker({ prompt: label, style: overlayStyle })}
      </ControlFrame>
    </Field>
  )
}

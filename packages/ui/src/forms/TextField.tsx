import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { type ReactNode, use, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { textStyles } from '../base/Text'
import { InsideSheetContext } from '../panels/Sheet'
import { useColors } from '../theme/ThemeProvider'
import { ControlFrame, Field, type FieldProps } from './Field'

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string
  hasError?: boolean
  isMonospace?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

const styles = StyleSheet.create({
  // The frame shows the focus. iOS misplaces the text of a single-line input that has a line height.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 10,
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, maxHeight: 280, textAlignVertical: 'top' },
})

/** A text input without a visible label. Almost everything typed here is an identifier, so text assistance is off. */
export function Input({
  label,
  hasError,
  isMonospace,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  // A sheet moves above the keyboard only for its own input component.
  const NativeInput = use(InsideSheetContext) ? BottomSheetTextInput : TextInput

  return (
    <ControlFrame isFocused={isFocused} hasError={hasError}>
      {leading}
      <NativeInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        style={[
          textStyles[isMonospace ? 'mono' : 'body'],
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text },
        ]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </ControlFrame>
  )
}

export type TextFieldProps = FieldProps & Omit<InputProps, 'hasError'>

export function TextField({ label, hint, hintColor, error, counter, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} hintColor={hintColor} error={error} counter={counter}>
      <Input label={label} hasError={error !== undefined} {...inputProps} />
    </Field>
  )
}

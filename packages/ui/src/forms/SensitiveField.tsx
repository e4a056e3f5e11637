import { useLingui } from '@lingui/react/macro'
import EyeIcon from 'lucide-react-native/icons/eye'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import { type ReactNode, useState } from 'react'
import { Platform, type TextInputProps } from 'react-native'
import { IconButton } from '../base/IconButton'
import { TextField, type TextFieldProps } from './TextField'

const SENSITIVE_INPUT_PROPS: TextInputProps = {
  importantForAutofill: 'no',
  textContentType: 'none',
  smartInsertDelete: false,
}

// Android keyboards do not learn from a visible-password field. iOS's ASCII keyboard has no smart punctuation.
const VALUE_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'

/** A multi-line field for a secret value or key material. The keyboard neither changes nor learns the text. */
export function ValueField(props: TextFieldProps): ReactNode {
  return <TextField multiline isMonospace keyboardType={VALUE_KEYBOARD_TYPE} {...SENSITIVE_INPUT_PROPS} {...props} />
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const { t } = useLingui()
  const [isVisible, setIsVisible] = useState(false)
  const { label } = props
  return (
    <TextField
      secureTextEntry={!isVisible}
      keyboardType={isVisible && Platform.OS === 'android' ? 'visible-password' : 'default'}
      trailing={
        <IconButton
          variant="plain"
          color="secondary"
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={isVisible ? t`Hide ${label}` : t`Show ${label}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...SENSITIVE_INPUT_PROPS}
      {...props}
    />
  )
}

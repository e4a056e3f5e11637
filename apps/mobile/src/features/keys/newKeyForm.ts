import {
  getSupportedOperations,
  type JwkRejection,
  type KeyCreationInput,
  type KeyImportInput,
  type KeyOperation,
  type KeyType,
  type ParsedJwk,
} from '@keystow/core/keys'
import { t } from '@lingui/core/macro'
import {
  type AttributeValues,
  DEFAULT_ATTRIBUTE_VALUES,
  fromAttributeValues,
  validateAttributes,
} from '../../components/forms/AttributeFields'
import { type FormErrors, validateItemName } from '../../components/forms/formHelpers'
import { validateOperations } from './components/OperationsField'

export interface NewKeyValues extends AttributeValues {
  source: 'generate' | 'import'
  name: string
  keyType: KeyType
  size: number
  curve: string
  operations: KeyOperation[]
  /** Pasted text that is not a valid key yet. */
  jwkText: string
  importedKey: ParsedJwk | null
  isImportedToHsm: boolean
}

export const INITIAL_KEY_VALUES: NewKeyValues = {
  ...DEFAULT_ATTRIBUTE_VALUES,
  source: 'generate',
  name: '',
  keyType: 'RSA',
  size: 2048,
  curve: 'P-256',
  operations: getSupportedOperations('RSA'),
  jwkText: '',
  importedKey: null,
  isImportedToHsm: false,
}

export function validateNewKey(values: NewKeyValues): FormErrors<NewKeyValues> {
  const errors = { ...validateAttributes(values), name: validateItemName(values.name) }
  if (values.source === 'generate') return { ...errors, operations: validateOperations(values.operations) }
  const { importedKey } = values
  return {
    ...errors,
    importedKey: importedKey ? validateOperations(importedKey.operations) : t`Paste a JWK or choose a file.`,
  }
}

export function toNewKeyInput(values: NewKeyValues): KeyCreationInput | KeyImportInput {
  const { source, name, keyType, size, curve, operations, importedKey, isImportedToHsm } = values
  const attributes = { ...fromAttributeValues(values), name }
  return source === 'import' && importedKey
    ? { ...attributes, jwk: importedKey.jwk, operations: importedKey.operations, isHsm: isImportedToHsm }
    : { ...attributes, keyType, size, curve, operations }
}

export function describeJwkRejection(rejection: JwkRejection): string {
  switch (rejection.errorCode) {
    case 'too_large':
      return t`This is larger than 64 KB. A JWK has a few KB at most.`
    case 'pem_not_jwk':
      return t`This is PEM, not a JWK. Convert the key to a JWK first, or import it with its certificate from the Certificates tab.`
    case 'invalid_json':
      return t`This isn't valid JSON. Use the whole JWK, from its first brace to its last.`
    case 'no_key':
      return t`This key set is empty.`
    case 'multiple_keys': {
      const { keyCount } = rejection
      return t`This holds ${keyCount} keys. Import one at a time.`
    }
    case 'unsupported_key_type':
      return t`A vault can import only RSA and EC keys. This key's "kty" is something else.`
    case 'unsupported_curve':
      return t`Azure doesn't support this curve. It takes P-256, P-256K, P-384 and P-521.`
    case 'unsupported_key_size': {
      const { keySize } = rejection
      return t`This key has ${keySize} bits. Azure takes 2048, 3072 or 4096.`
    }
    case 'no_private_key':
      return t`This is only the public key. Use the JWK that includes the private field "d".`
    case 'missing_fields': {
      const fields = rejection.fields.join(', ')
      return t`The JWK lacks these fields: ${fields}.`
    }
    case 'invalid_fields': {
      const fields = rejection.fields.join(', ')
      return t`These fields aren't valid base64 numbers: ${fields}.`
    }
    case 'inconsistent_key':
      return t`The key's numbers don't belong together, so part of it was changed or lost. Copy it again.`
  }
}

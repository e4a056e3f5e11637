import type { Base64Codec } from '@keystow/core'
import {
  encodeBytes,
  findInputProblems,
  getAlgorithms,
  getAvailableOperations,
  INVERSE_OPERATIONS,
  type InputProblem,
  isDecryption,
  isDisplayableText,
  isSignatureOperation,
  type KeyOperation,
  type KeyProperties,
  type PlaygroundInput,
  type PlaygroundResult,
  TEXT_ENCODINGS,
  type TextEncoding,
} from '@keystow/core/keys'
import type { Option } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import type { FormErrors } from '../../components/forms/formHelpers'

export const INITIAL_INPUT: PlaygroundInput = {
  operation: 'encrypt',
  algorithm: '',
  text: '',
  encoding: 'text',
  signature: '',
}

/** Replaces the choices that `key` or the operation rules out. Returns null when `key` has no available operation. */
export function fitInputToKey(input: PlaygroundInput, key: KeyProperties): PlaygroundInput | null {
  const operations = getAvailableOperations(key)
  const operation = operations.includes(input.operation) ? input.operation : operations[0]
  if (!operation) return null
  const algorithms = getAlgorithms(key, operation)
  return {
    ...input,
    operation,
    algorithm: algorithms.includes(input.algorithm) ? input.algorithm : (algorithms[0] ?? ''),
    encoding: isDecryption(operation) && input.encoding === 'text' ? 'base64url' : input.encoding,
  }
}

export function getEncodingOptions(isTextAllowed: boolean): Option<TextEncoding>[] {
  const labels = { text: t`Text`, base64: t`Base64`, base64url: t`Base64url` }
  const encodings = TEXT_ENCODINGS.filter((encoding) => isTextAllowed || encoding !== 'text')
  return encodings.map((encoding) => ({ value: encoding, label: labels[encoding] }))
}

export function getInputLabel(operation: KeyOperation): string {
  return {
    encrypt: t`Plaintext`,
    decrypt: t`Ciphertext`,
    sign: t`Message`,
    verify: t`Message`,
    wrapKey: t`Key to wrap`,
    unwrapKey: t`Wrapped key`,
  }[operation]
}

export function getOutputLabel(operation: KeyOperation): string {
  return {
    encrypt: t`Ciphertext`,
    decrypt: t`Plaintext`,
    sign: t`Signature`,
    verify: t`Result`,
    wrapKey: t`Wrapped key`,
    unwrapKey: t`Unwrapped key`,
  }[operation]
}

function describeProblem(problem: InputProblem | null, { operation, algorithm }: PlaygroundInput): string | undefined {
  if (!problem) return undefined
  if (!('limit' in problem)) {
    return problem.type === 'empty' ? t`Enter a value.` : t`This isn't complete base64 or base64url.`
  }
  const { type, byteCount, limit } = problem
  if (type === 'wrongLength') return t`With this key it must be exactly ${limit} bytes. This is ${byteCount}.`
  return isSignatureOperation(operation)
    ? t`A message can have ${limit} bytes at most. This is ${byteCount}.`
    : t`With ${algorithm}, this key takes ${limit} bytes at most. This is ${byteCount}.`
}

export function validateInput(
  base64: Base64Codec,
  key: KeyProperties,
  input: PlaygroundInput
): FormErrors<PlaygroundInput> {
  const { text, signature } = findInputProblems(base64, key, input)
  return { text: describeProblem(text, input), signature: describeProblem(signature, input) }
}

/** Ciphertexts and signatures keep Azure's encoding. */
export function getOutputEncoding(bytes: Uint8Array, isPlaintext: boolean): TextEncoding {
  if (!isPlaintext) return 'base64url'
  return isDisplayableText(bytes) ? 'text' : 'base64'
}

/** Returns the input of the operation that undoes or checks `input`, or null when `result` has no output. */
export function toInverseInput(
  base64: Base64Codec,
  input: PlaygroundInput,
  result: PlaygroundResult
): PlaygroundInput | null {
  if (!('bytes' in result)) return null
  const operation = INVERSE_OPERATIONS[input.operation]
  const encoding = getOutputEncoding(result.bytes, result.type === 'plaintext')
  const output = encodeBytes(base64, result.bytes, encoding)
  return result.type === 'signature'
    ? { ...input, operation, signature: output }
    : { ...input, operation, text: output, encoding }
}

import { createHash, createPublicKey } from 'node:crypto'
import type { Base64Codec } from '@keystow/core'
import { parseJwkFile, toPublicKeyPem } from '@keystow/core/keys'
import { base64 } from '@scure/base'

/** Returns what the app's importer makes of a JWK file. The result holds no key material. */
export function describeJwkImport(bytes: Uint8Array): object {
  const result = parseJwkFile(base64 as Base64Codec, bytes)
  if ('errorCode' in result) return { outcome: 'reject', ...result }

  const { keyType, size, curve, jwk } = result
  const publicKeyInfo = createPublicKey(toPublicKeyPem(jwk)).export({ type: 'spki', format: 'der' })
  return {
    outcome: 'accept',
    keyType,
    ...(curve ? { curve } : { keySize: size }),
    spkiSha1: createHash('sha1').update(publicKeyInfo).digest('hex').toUpperCase(),
  }
}

import { base64urlnopad } from '@scure/base'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import { getItemId } from '../items/itemBodies'
import { type FakeVersion, getUnixTime } from '../state/item'
import { getLiveItem, getVersion } from '../state/itemStore'
import { signWithEc, verifyWithEc } from './ellipticCurves'
import type { PrivateJwk } from './keyContent'
import { getPrivateJwk } from './keyMaterial'
import { decryptWithRsa, encryptWithRsa, signWithRsa, verifyWithRsa } from './rsaOperations'

interface OperationBody {
  alg: string
  value: string
  /** `verify` only. */
  digest?: string
}

type Perform = (context: VaultRouteContext<OperationBody>, jwk: PrivateJwk) => Promise<Uint8Array | boolean>

/** Azure allows these outside a version's validity period, so that existing data stays readable. */
const RECOVERY_OPERATIONS = ['decrypt', 'unwrapKey', 'verify']

function assertOperationIsAllowed({ attributes, content }: FakeVersion<'key'>, operation: string): void {
  const { enabled, nbf = 0, exp = Number.POSITIVE_INFINITY } = attributes
  const prefix = `Operation ${operation} is not allowed`
  if (!enabled) throw new FakeHttpError(403, 'Forbidden', `${prefix} on a disabled key.`, 'KeyDisabled')
  if (!content.operations.includes(operation)) {
    throw new FakeHttpError(403, 'Forbidden', `${prefix} on this key.`, 'KeyOperationForbidden')
  }
  if ((getUnixTime() < nbf || getUnixTime() > exp) && !RECOVERY_OPERATIONS.includes(operation)) {
    throw new FakeHttpError(403, 'Forbidden', `${prefix} outside the validity period of the key.`)
  }
}

function decodeDigest({ alg }: OperationBody, text = ''): Uint8Array {
  const digest = base64urlnopad.decode(text)
  if (digest.length * 8 !== Number(alg.slice(2, 5))) throw new RangeError(`The digest length does not match ${alg}`)
  return digest
}

const encryptValue: Perform = async ({ state, body }, jwk) =>
  encryptWithRsa(state.crypto, jwk, body.alg, base64urlnopad.decode(body.value))

const decryptValue: Perform = async ({ state, body }, jwk) =>
  decryptWithRsa(state.crypto, jwk, body.alg, base64urlnopad.decode(body.value))

const signDigest: Perform = async ({ body }, jwk) =>
  (jwk.kty === 'EC' ? signWithEc : signWithRsa)(jwk, body.alg, decodeDigest(body, body.value))

const verifySignature: Perform = async ({ body }, jwk) => {
  const verify = jwk.kty === 'EC' ? verifyWithEc : verifyWithRsa
  return verify(jwk, body.alg, decodeDigest(body, body.digest), base64urlnopad.decode(body.value))
}

function defineOperationRoute(operation: string, perform: Perform): VaultRoute {
  const action = operation.toLowerCase()
  // Microsoft's client leaves the version segment empty for the current version.
  return defineVaultRoute<OperationBody>(
    'POST',
    `/keys/:name/{:version}/${action}`,
    { kind: 'key', action },
    async (context) => {
      const item = getLiveItem(context.vault, 'key', context.getParameter('name'))
      const version = getVersion(item, context.getParameter('version'))
      assertOperationIsAllowed(version, operation)
      const result = await perform(context, await getPrivateJwk(context.state, version)).catch(() => {
        throw new FakeHttpError(400, 'BadParameter', 'The parameter is incorrect.')
      })
      if (typeof result === 'boolean') return { body: { value: result } }
      return { body: { kid: getItemId(context, item, version), value: base64urlnopad.encode(result) } }
    }
  )
}

export const cryptographyRoutes: VaultRoute[] = [
  defineOperationRoute('encrypt', encryptValue),
  defineOperationRoute('decrypt', decryptValue),
  defineOperationRoute('wrapKey', encryptValue),
  defineOperationRoute('unwrapKey', decryptValue),
  defineOperationRoute('sign', signDigest),
  defineOperationRoute('verify', verifySignature),
]

import {
  type BinaryString,
  type CurveName,
  mapRsaFields,
  type PrivateKey,
  toBinaryString,
  toBytes,
} from '@keystow/core/certificates/formats'
import { base64urlnopad } from '@scure/base'
import type { KeyContent, PrivateJwk } from '../keys/keyContent'
import { getPrivateJwk } from '../keys/keyMaterial'
import type { CloudState } from '../state/cloudState'

export function encodeBase64Url(binary: BinaryString): string {
  return base64urlnopad.encode(toBytes(binary))
}

function decodeBase64Url(text = ''): BinaryString {
  return toBinaryString(base64urlnopad.decode(text))
}

/** Generates the material on first use. */
export async function getPrivateKey(state: CloudState, content: KeyContent): Promise<PrivateKey> {
  const jwk = await getPrivateJwk(state, { content })
  if (jwk.kty === 'RSA') return { type: 'RSA', ...mapRsaFields((name) => decodeBase64Url(jwk[name])) }
  const point = `\x04${decodeBase64Url(jwk.x)}${decodeBase64Url(jwk.y)}`
  return { type: 'EC', curve: jwk.crv as CurveName, point, d: decodeBase64Url(jwk.d) }
}

export function toPrivateJwk(key: PrivateKey): PrivateJwk {
  if (key.type === 'RSA') return { kty: 'RSA', ...mapRsaFields((name) => encodeBase64Url(key[name])) }
  const yIndex = (key.point.length + 1) / 2
  const [x, y, d] = [key.point.slice(1, yIndex), key.point.slice(yIndex), key.d].map(encodeBase64Url)
  return { kty: 'EC', crv: key.curve, x, y, d }
}

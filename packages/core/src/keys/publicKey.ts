import { encodePem } from '../certificates/formats/pem'
import { type CurveName, createPublicKeyInfo, type PublicKey } from '../certificates/formats/publicKey'
import { encodeDer } from '../certificates/formats/writeAsn1'
import { JWK_CURVES } from './curves'
import { decodeJwkNumber, type PublicJwk } from './key'

function toPublicKey(jwk: PublicJwk): PublicKey {
  if (jwk.kty === 'RSA') return { type: 'RSA', n: decodeJwkNumber(jwk.n), e: decodeJwkNumber(jwk.e) }
  const curve = JWK_CURVES.get(jwk.crv)
  if (!curve) throw new RangeError(`Unsupported curve ${jwk.crv}`)
  const coordinates = [jwk.x, jwk.y].map((member) => decodeJwkNumber(member).padStart(curve.coordinateBytes, '\0'))
  return { type: 'EC', curve: jwk.crv as CurveName, point: `\x04${coordinates.join('')}` }
}

/** Returns the SubjectPublicKeyInfo as PEM. */
export function toPublicKeyPem(jwk: PublicJwk): string {
  return encodePem('PUBLIC KEY', encodeDer(createPublicKeyInfo(toPublicKey(jwk))))
}

/** Returns a JWK that other libraries accept: without Azure's `-HSM` suffix, and with the standard curve name. */
export function toPublicJwkText(jwk: PublicJwk, keyUri: string): string {
  const curve = jwk.kty === 'EC' ? { crv: JWK_CURVES.get(jwk.crv)?.standardName ?? jwk.crv } : {}
  return `${JSON.stringify({ ...jwk, ...curve, kid: keyUri }, null, 2)}\n`
}

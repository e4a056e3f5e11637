import { encodePem } from '../certificates/formats/pem'
import { type CurveName, createPublicKeyInfo, type PublicKey } from '../certificates/formats/publicKey'
import { encodeDer } from '../certificates/formats/writeAsn1'
import { JWK_CURVES } from './curves'
import { toBase64Url } from './encoding'
import { decodeJwkNumber, type PublicJwk } from './key'

/** Azure can drop a coordinate's leading zero byte, and both formats require the full length. */
function decodeCoordinate(curve: string, member: string): string {
  return decodeJwkNumber(member).padStart(JWK_CURVES.get(curve)?.coordinateBytes ?? 0, '\0')
}

function toPublicKey(jwk: PublicJwk): PublicKey {
  if (jwk.kty === 'RSA') return { type: 'RSA', n: decodeJwkNumber(jwk.n), e: decodeJwkNumber(jwk.e) }
  const { crv, x, y } = jwk
  return { type: 'EC', curve: crv as CurveName, point: `\x04${decodeCoordinate(crv, x)}${decodeCoordinate(crv, y)}` }
}

/** Returns the SubjectPublicKeyInfo as PEM. */
export function toPublicKeyPem(jwk: PublicJwk): string {
  return encodePem('PUBLIC KEY', encodeDer(createPublicKeyInfo(toPublicKey(jwk))))
}

function toStandardJwk(jwk: PublicJwk): PublicJwk {
  const encodeNumber = (bytes: string): string => toBase64Url(btoa(bytes))
  if (jwk.kty === 'RSA') return { ...jwk, n: encodeNumber(decodeJwkNumber(jwk.n)) }
  const { crv, x, y } = jwk
  return {
    kty: 'EC',
    crv: JWK_CURVES.get(crv)?.standardName ?? crv,
    x: encodeNumber(decodeCoordinate(crv, x)),
    y: encodeNumber(decodeCoordinate(crv, y)),
  }
}

/** Returns a JWK that follows RFC 7518, so that strict libraries accept it. Azure's own form need not. */
export function toPublicJwkText(jwk: PublicJwk, keyUri: string): string {
  return `${JSON.stringify({ ...toStandardJwk(jwk), kid: keyUri }, null, 2)}\n`
}

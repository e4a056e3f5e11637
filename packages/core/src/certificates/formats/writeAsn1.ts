import type { BinaryString } from './bytes'
import { forge } from './forge'
import type { Asn1 } from './readAsn1'

const { Class, Type, create } = forge.asn1

export function encodeDer(node: Asn1): BinaryString {
  return forge.asn1.toDer(node).getBytes()
}

export function createPrimitive(type: keyof typeof Type, content: BinaryString = ''): Asn1 {
  return create(Class.UNIVERSAL, Type[type], false, content)
}

export function createSequence(...children: Asn1[]): Asn1 {
  return create(Class.UNIVERSAL, Type.SEQUENCE, true, children)
}

export function createSet(...children: Asn1[]): Asn1 {
  return create(Class.UNIVERSAL, Type.SET, true, children)
}

/** A context-specific tag: constructed around nodes, or primitive around bytes. */
export function createTagged(tag: number, content: Asn1[] | BinaryString): Asn1 {
  return create(Class.CONTEXT_SPECIFIC, tag, Array.isArray(content), content)
}

export function createOid(oid: string): Asn1 {
  return createPrimitive('OID', forge.asn1.oidToDer(oid).getBytes())
}

export function createOctetString(content: BinaryString): Asn1 {
  return createPrimitive('OCTETSTRING', content)
}

export function createBitString(content: BinaryString): Asn1 {
  return createPrimitive('BITSTRING', `\0${content}`)
}

export function createNumber(value: number): Asn1 {
  return createPrimitive('INTEGER', forge.asn1.integerToDer(value).getBytes())
}

export function createUnsignedInteger(magnitude: BinaryString): Asn1 {
  return createPrimitive('INTEGER', magnitude.charCodeAt(0) < 0x80 ? magnitude : `\0${magnitude}`)
}

/** The counterpart of `readTypedValue`. */
export function createTypedValue(oid: string, value: Asn1 = createPrimitive('NULL')): Asn1 {
  return createSequence(createOid(oid), value)
}

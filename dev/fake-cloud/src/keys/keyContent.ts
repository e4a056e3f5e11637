/** A private JWK with only the members that define the key. Numbers are base64url. */
export interface PrivateJwk {
  kty: 'RSA' | 'EC' | 'oct'
  crv?: string
  n?: string
  e?: string
  d?: string
  p?: string
  q?: string
  dp?: string
  dq?: string
  qi?: string
  x?: string
  y?: string
  k?: string
}

export interface FakeLifetimeAction {
  trigger: { timeAfterCreate?: string | null; timeBeforeExpiry?: string | null }
  action: { type: string }
}

/** In Azure's wire format. */
export interface FakeRotationPolicy {
  lifetimeActions: FakeLifetimeAction[]
  attributes: { expiryTime?: string | null; created: number; updated: number } | null
}

export interface KeyContent {
  /** `RSA`, `EC` or `oct`, with the suffix `-HSM` for a hardware-protected key. */
  kty: string
  /** RSA and oct keys only, in bits. */
  keySize?: number
  /** EC keys only, by Azure's name, such as `P-256K`. */
  curve?: string
  operations: string[]
  /** Unset until first use, so that seeding is synchronous. Read it through `getPrivateJwk`. */
  material?: PrivateJwk
  /** The policy of the whole key. Only the first version holds it. */
  rotationPolicy?: FakeRotationPolicy
}

export const SIGNING_OPERATIONS = ['sign', 'verify']
export const ENCRYPTION_OPERATIONS = ['encrypt', 'decrypt', 'wrapKey', 'unwrapKey']

export function getSupportedOperations(kty: string): string[] {
  if (kty.startsWith('EC')) return SIGNING_OPERATIONS
  return kty.startsWith('RSA') ? [...SIGNING_OPERATIONS, ...ENCRYPTION_OPERATIONS] : ENCRYPTION_OPERATIONS
}

/** Applies Azure's defaults: 2048 bits, P-256, and every operation that `kty` supports. */
export function createKeyContent({
  kty,
  keySize = kty.startsWith('RSA') ? 2048 : 256,
  curve = 'P-256',
  operations = getSupportedOperations(kty),
  material,
}: Partial<KeyContent> & Pick<KeyContent, 'kty'>): KeyContent {
  return { kty, operations, material, ...(kty.startsWith('EC') ? { curve } : { keySize }) }
}

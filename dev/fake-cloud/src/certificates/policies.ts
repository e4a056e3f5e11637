import { isSameName } from '@keystow/core'
import { CONTENT_TYPES, MANUAL_ISSUER, parseDistinguishedName } from '@keystow/core/certificates'
import { CURVES } from '@keystow/core/certificates/formats'
import { FakeHttpError } from '../http/responses'
import { createKeyContent, type KeyContent } from '../keys/keyContent'
import type { FakeVault } from '../state/cloudState'
import type { FakePolicy } from './certificateContent'

export type PolicyInput = {
  [Group in Exclude<keyof FakePolicy, 'lifetime_actions'>]?: Partial<FakePolicy[Group]>
} & Partial<Pick<FakePolicy, 'lifetime_actions'>>

const SERVER_AND_CLIENT_AUTHENTICATION = ['1.3.6.1.5.5.7.3.1', '1.3.6.1.5.5.7.3.2']

export function isManualIssuer({ issuer }: Pick<FakePolicy, 'issuer'>): boolean {
  return isSameName(issuer.name, MANUAL_ISSUER)
}

export function completePolicy({
  key_props,
  secret_props,
  x509_props,
  lifetime_actions,
  issuer,
}: PolicyInput): FakePolicy {
  const kty = key_props?.kty ?? 'RSA'
  const isEc = kty.startsWith('EC')
  const completeIssuer = { name: MANUAL_ISSUER, ...issuer }
  const defaultAction = isManualIssuer({ issuer: completeIssuer }) ? 'EmailContacts' : 'AutoRenew'
  return {
    key_props: {
      exportable: true,
      reuse_key: false,
      ...(isEc ? { crv: 'P-256' } : { key_size: 2048 }),
      ...key_props,
      kty,
    },
    secret_props: { contentType: secret_props?.contentType ?? CONTENT_TYPES.pfx },
    x509_props: {
      subject: '',
      ekus: SERVER_AND_CLIENT_AUTHENTICATION,
      key_usage: isEc ? ['digitalSignature'] : ['digitalSignature', 'keyEncipherment'],
      validity_months: 12,
      basic_constraints: { ca: false },
      ...x509_props,
    },
    lifetime_actions: lifetime_actions ?? [
      { trigger: { lifetime_percentage: 80 }, action: { action_type: defaultAction } },
    ],
    issuer: completeIssuer,
  }
}

function findKeyProblem({ key_props, x509_props }: FakePolicy, vault: FakeVault): string | false {
  const { kty, key_size = 0, crv = '', exportable } = key_props
  const isEc = kty.startsWith('EC')
  if (!/^(RSA|EC)(-HSM)?$/.test(kty)) return 'Unsupported key type.'
  if (isEc ? !(crv in CURVES) : ![2048, 3072, 4096].includes(key_size)) return 'Unsupported key size or curve.'
  if (isEc && x509_props.key_usage.includes('keyEncipherment')) return 'An EC key cannot encipher keys.'
  if (!kty.endsWith('-HSM')) return false
  if (exportable) return 'An HSM key cannot be exportable.'
  return vault.properties.sku.name !== 'premium' && 'HSM keys require the premium SKU.'
}

function findLifetimeProblem(policy: FakePolicy): string | false {
  const isInRange = (amount: number | undefined, maximum: number): boolean =>
    !!amount && amount >= 1 && amount <= maximum
  const hasValidTriggers = policy.lifetime_actions.every(
    ({ trigger }) =>
      isInRange(trigger.lifetime_percentage, 99) ||
      isInRange(trigger.days_before_expiry, policy.x509_props.validity_months * 27)
  )
  if (!hasValidTriggers) return 'The trigger is out of range.'
  const renewsAutomatically = policy.lifetime_actions.some(({ action }) => action.action_type === 'AutoRenew')
  return renewsAutomatically && isManualIssuer(policy) && 'AutoRenew is not supported for the issuer Unknown.'
}

export function assertValidPolicy(policy: FakePolicy, vault: FakeVault): void {
  const contentTypes: string[] = Object.values(CONTENT_TYPES)
  const problems = {
    x509_props: !parseDistinguishedName(policy.x509_props.subject) && 'Invalid X.500 distinguished name',
    key_props: findKeyProblem(policy, vault),
    secret_props: !contentTypes.includes(policy.secret_props.contentType) && 'Unsupported content type.',
    lifetime_actions: findLifetimeProblem(policy),
  }
  for (const [group, problem] of Object.entries(problems)) {
    if (problem)
      throw new FakeHttpError(400, 'BadParameter', `Property policy.${group} has invalid value. ${problem}\r\n`)
  }
}

/** Returns a key without material. */
export function createPolicyKey({ key_props }: FakePolicy): KeyContent {
  return createKeyContent({ kty: key_props.kty, keySize: key_props.key_size, curve: key_props.crv })
}

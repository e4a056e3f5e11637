import { isSameName } from '../model/item'
import { type CertificatePolicy, CONTENT_TYPES, type KeyFileFormat } from './certificateSchemas'

export const SELF_ISSUER = 'Self'
/** The issuer of a certificate that the user takes to an authority as a signing request. */
export const MANUAL_ISSUER = 'Unknown'

export const MAX_VALIDITY_MONTHS = 120
export const CERTIFICATE_KEY_SIZES = [2048, 3072, 4096]
export const CERTIFICATE_CURVES = ['P-256', 'P-384', 'P-521']

const ACTION_TYPES = { autoRenew: 'AutoRenew', email: 'EmailContacts' } as const
const MAX_TRIGGER_DAYS_PER_MONTH = 27
/** Azure refuses these usages for the key type. */
const UNSUPPORTED_KEY_USAGES = { EC: ['keyEncipherment', 'dataEncipherment'], RSA: ['keyAgreement'] }

/** The part of a policy that the app shows and edits. */
export interface PolicySettings {
  issuerName: string
  subject: string
  /** Host names and e-mail addresses. */
  alternativeNames: string[]
  validityMonths: number
  keyType: 'RSA' | 'EC'
  keySize: number
  curve: string
  isHardwareProtected: boolean
  isExportable: boolean
  reusesKey: boolean
  format: KeyFileFormat
  /** Null for a policy without a lifetime action. */
  renewalAction: keyof typeof ACTION_TYPES | null
  triggerUnit: 'days' | 'percent'
  /** Days before expiry, or percent of the lifetime. */
  triggerAmount: number
}

export function getMaxTriggerAmount(triggerUnit: PolicySettings['triggerUnit'], validityMonths: number): number {
  return triggerUnit === 'percent' ? 99 : validityMonths * MAX_TRIGGER_DAYS_PER_MONTH
}

/** What the policy leaves out gets Azure's default. */
export function readPolicySettings(policy: CertificatePolicy): PolicySettings {
  const { key_props: key, x509_props: x509 } = policy
  const [lifetimeAction] = policy.lifetime_actions ?? []
  const { days_before_expiry: days, lifetime_percentage: percent } = lifetimeAction?.trigger ?? {}
  const renewalAction = lifetimeAction?.action.action_type === ACTION_TYPES.autoRenew ? 'autoRenew' : 'email'
  const isEc = key?.kty?.startsWith('EC')
  const issuerName = policy.issuer?.name ?? MANUAL_ISSUER
  return {
    issuerName: [SELF_ISSUER, MANUAL_ISSUER].find((name) => isSameName(name, issuerName)) ?? issuerName,
    subject: x509?.subject ?? '',
    alternativeNames: [...(x509?.sans?.dns_names ?? []), ...(x509?.sans?.emails ?? [])],
    validityMonths: x509?.validity_months ?? 12,
    keyType: isEc ? 'EC' : 'RSA',
    keySize: (isEc ? null : key?.key_size) ?? 2048,
    curve: key?.crv ?? 'P-256',
    isHardwareProtected: key?.kty?.endsWith('-HSM') ?? false,
    isExportable: key?.exportable ?? true,
    reusesKey: key?.reuse_key ?? false,
    format: policy.secret_props?.contentType === CONTENT_TYPES.pem ? 'pem' : 'pfx',
    renewalAction: lifetimeAction ? renewalAction : null,
    triggerUnit: days ? 'days' : 'percent',
    triggerAmount: days ?? percent ?? 80,
  }
}

function buildKeyProperties(
  { key_props }: CertificatePolicy,
  settings: PolicySettings
): CertificatePolicy['key_props'] {
  const { keyType, keySize, curve, isHardwareProtected, isExportable, reusesKey } = settings
  return {
    ...key_props,
    kty: isHardwareProtected ? `${keyType}-HSM` : keyType,
    key_size: keyType === 'RSA' ? keySize : undefined,
    crv: keyType === 'EC' ? curve : undefined,
    exportable: isExportable && !isHardwareProtected,
    reuse_key: reusesKey,
  }
}

function buildX509Properties(
  { x509_props }: CertificatePolicy,
  settings: PolicySettings
): CertificatePolicy['x509_props'] {
  const { subject, alternativeNames, validityMonths, keyType } = settings
  const keyUsages = x509_props?.key_usage ?? ['digitalSignature', 'keyEncipherment']
  const isKeyTypeUsage = (usage: string): boolean => !UNSUPPORTED_KEY_USAGES[keyType].includes(usage)
  return {
    ...x509_props,
    subject,
    validity_months: validityMonths,
    sans: {
      ...x509_props?.sans,
      dns_names: alternativeNames.filter((name) => !name.includes('@')),
      emails: alternativeNames.filter((name) => name.includes('@')),
    },
    key_usage: keyUsages.filter(isKeyTypeUsage),
  }
}

/** The settings describe the first lifetime action. One of the other type stays, unless the issuer cannot renew. */
function buildLifetimeActions(
  policy: CertificatePolicy,
  settings: PolicySettings
): CertificatePolicy['lifetime_actions'] {
  const { renewalAction, triggerUnit, triggerAmount, issuerName } = settings
  if (!renewalAction) return []
  const actionType = ACTION_TYPES[renewalAction]
  const trigger =
    triggerUnit === 'days' ? { days_before_expiry: triggerAmount } : { lifetime_percentage: triggerAmount }
  const otherActions = (policy.lifetime_actions ?? [])
    .slice(1)
    .filter(({ action }) => action.action_type !== actionType)
  return [{ trigger, action: { action_type: actionType } }, ...(issuerName === MANUAL_ISSUER ? [] : otherActions)]
}

/** Returns `policy` with `settings` in it. Fields that the settings do not cover are kept. */
export function applyPolicySettings(policy: CertificatePolicy, settings: PolicySettings): CertificatePolicy {
  return {
    key_props: buildKeyProperties(policy, settings),
    secret_props: { ...policy.secret_props, contentType: CONTENT_TYPES[settings.format] },
    x509_props: buildX509Properties(policy, settings),
    lifetime_actions: buildLifetimeActions(policy, settings),
    issuer: { ...policy.issuer, name: settings.issuerName },
  }
}

function pickChangedFields<Fields extends object>(original: Fields, edited: Fields): Partial<Fields> {
  const isChanged = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields])
  return Object.fromEntries(Object.entries(edited).filter(isChanged)) as Partial<Fields>
}

/** Returns the groups of `latestPolicy` that the edit changes. What someone else changed in other settings stays. */
export function getPolicyChanges(
  latestPolicy: CertificatePolicy,
  original: PolicySettings,
  edited: PolicySettings
): CertificatePolicy {
  const latest = readPolicySettings(latestPolicy)
  const merged = { ...latest, ...pickChangedFields(original, edited) }
  return pickChangedFields(applyPolicySettings(latestPolicy, latest), applyPolicySettings(latestPolicy, merged))
}

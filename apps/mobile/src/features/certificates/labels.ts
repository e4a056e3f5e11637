import {
  type CertificateOperation,
  getDisplayName,
  getModulusBitCount,
  type KeyFileFormat,
  MANUAL_ISSUER,
  type PolicySettings,
  type PublicKey,
  SELF_ISSUER,
  type X509Certificate,
} from '@keystow/core/certificates'
import type { Option } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'

export const FORMAT_OPTIONS: Option<KeyFileFormat>[] = [
  { value: 'pfx', label: 'PFX' },
  { value: 'pem', label: 'PEM' },
]

export function getIssuerLabel(issuerName: string): string {
  if (issuerName === SELF_ISSUER) return t`Self-signed`
  return issuerName === MANUAL_ISSUER ? t`Another authority` : issuerName
}

export function getSignerLabel({ subject, issuer }: X509Certificate): string {
  return subject === issuer ? t`Self-signed` : getDisplayName(issuer)
}

export function formatPublicKey(key: PublicKey | null): string {
  if (!key) return t`Other`
  return key.type === 'RSA' ? `RSA ${getModulusBitCount(key)}` : `EC ${key.curve}`
}

export function formatPolicyKey({ keyType, keySize, curve, isHardwareProtected }: PolicySettings): string {
  const key = `${keyType} ${keyType === 'RSA' ? keySize : curve}`
  return isHardwareProtected ? t`${key}, in hardware` : key
}

export function formatMonths(monthCount: number): string {
  return plural(monthCount, { one: '# month', other: '# months' })
}

export function formatRenewal({ renewalAction, triggerUnit, triggerAmount }: PolicySettings): string {
  if (!renewalAction) return t`No renewal or notice`
  const time =
    triggerUnit === 'days'
      ? plural(triggerAmount, { one: '# day before expiry', other: '# days before expiry' })
      : t`at ${triggerAmount}% of its lifetime`
  return renewalAction === 'autoRenew' ? t`Renews ${time}` : t`E-mails contacts ${time}`
}

/** True while only the user can move the request on, by merging an authority's reply. */
export function isAwaitingReply({ status, issuerName, isCancellationRequested }: CertificateOperation): boolean {
  return status === 'inProgress' && issuerName.toLowerCase() === MANUAL_ISSUER.toLowerCase() && !isCancellationRequested
}

export function getOperationLabel(operation: CertificateOperation): string {
  if (isAwaitingReply(operation)) return t`Waiting for the signed certificate`
  return {
    inProgress: operation.isCancellationRequested ? t`Cancelling the request` : t`Issuing the certificate`,
    completed: t`Certificate issued`,
    cancelled: t`Request cancelled`,
    failed: t`Request failed`,
  }[operation.status]
}

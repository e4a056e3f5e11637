import { getKeyFamily, type KeyProperties, parseDuration, type RotationPolicy } from '@keystow/core/keys'
import { plural, t } from '@lingui/core/macro'
import { joinDetails } from '../../components/format/labels'

/** An operation that Azure adds later is shown by its own name. */
export function getOperationLabel(operation: string): string {
  const labels: Record<string, string> = {
    encrypt: t`Encrypt`,
    decrypt: t`Decrypt`,
    sign: t`Sign`,
    verify: t`Verify`,
    wrapKey: t`Wrap`,
    unwrapKey: t`Unwrap`,
    import: t`Import`,
    export: t`Export`,
  }
  return labels[operation] ?? operation
}

export function formatKeySize(size: number): string {
  return t`${size} bits`
}

/** Returns text such as "RSA-HSM · 3072 bits" or "EC · P-256". */
export function describeKeyType({ keyType, size, curve }: Omit<KeyProperties, 'operations'>): string {
  const typeName = getKeyFamily(keyType) === 'oct' ? t`Symmetric (${keyType})` : keyType
  return joinDetails(typeName, curve, size !== null && formatKeySize(size))
}

export function formatDayCount(dayCount: number): string {
  return plural(dayCount, { one: '# day', other: '# days' })
}

/** Returns an ISO 8601 duration in words, such as "1 year 10 days". */
function formatPolicyDuration(duration: string): string {
  const { year, month, day } = parseDuration(duration)
  const parts = [
    year > 0 && plural(year, { one: '# year', other: '# years' }),
    month > 0 && plural(month, { one: '# month', other: '# months' }),
    day > 0 && formatDayCount(Math.round(day)),
  ]
  return parts.filter(Boolean).join(' ')
}

export function describeRotation({ rotateAfterCreate, rotateBeforeExpiry }: RotationPolicy): string {
  const trigger = rotateAfterCreate ?? rotateBeforeExpiry
  if (!trigger) return t`No automatic rotation`
  const duration = formatPolicyDuration(trigger)
  if (!rotateAfterCreate) return t`${duration} before expiry`
  if (trigger === 'P1Y') return t`Every year`
  return trigger === 'P1M' ? t`Every month` : t`Every ${duration}`
}

export function describeLifetime({ expiryTime }: RotationPolicy): string {
  if (!expiryTime) return t`New versions never expire.`
  const duration = formatPolicyDuration(expiryTime)
  return t`New versions expire after ${duration}.`
}

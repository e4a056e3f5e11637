import { getDisplayName, getThumbprint, toReadableName, type X509Certificate } from '@keystow/core/certificates'
import { IconButton, InfoRow, RowGroup } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useCopyText } from '../../../components/hooks/useCopyText'
import { formatPublicKey, getSignerLabel } from '../labels'
import { CertificateCard } from './CertificateCard'

/** A shared certificate can have hundreds. */
const MAX_LISTED_NAMES = 10

export function formatNames(names: readonly string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAMES
  const lines = hiddenCount > 0 ? [...names.slice(0, MAX_LISTED_NAMES), t`and ${hiddenCount} more`] : names
  return lines.join('\n')
}

/** Groups of four are easier to compare, and let the line wrap. */
function groupDigits(hex: string): string {
  return hex.replace(/.{4}(?=.)/g, '$& ')
}

export function IssuedCard({ x509 }: { x509: X509Certificate }): ReactNode {
  const { subject, alternativeNames, publicKey } = x509
  const title = subject ? getDisplayName(subject) : (alternativeNames[0] ?? t`No subject`)
  const otherNameCount = alternativeNames.filter((name) => name !== title).length
  const key = formatPublicKey(publicKey)
  const otherNames = plural(otherNameCount, { one: '# more name', other: '# more names' })
  return (
    <CertificateCard
      label={getSignerLabel(x509)}
      title={title}
      caption={otherNameCount > 0 ? `${key} · ${otherNames}` : key}
    />
  )
}

/** What the issuer signed. */
export function CertificateRows({ x509 }: { x509: X509Certificate }): ReactNode {
  const copyText = useCopyText()
  const { subject, issuer, alternativeNames, serialNumber, publicKey } = x509
  const thumbprint = getThumbprint(x509)
  const renderCopyButton = (label: string, text: string): ReactNode => (
    <IconButton variant="plain" color="secondary" icon={CopyIcon} label={label} onPress={() => copyText(text)} />
  )

  return (
    <RowGroup>
      <InfoRow label={t`Subject`}>{toReadableName(subject) || t`None`}</InfoRow>
      {alternativeNames.length > 0 && (
        <InfoRow
          label={t`Alternative names`}
          action={renderCopyButton(t`Copy alternative names`, alternativeNames.join('\n'))}
        >
          {formatNames(alternativeNames)}
        </InfoRow>
      )}
      <InfoRow label={t`Issuer`}>{issuer === subject ? t`Self-signed` : toReadableName(issuer)}</InfoRow>
      <InfoRow label={t`Key`}>{formatPublicKey(publicKey)}</InfoRow>
      <InfoRow label={t`Thumbprint (SHA-1)`} isMonospace action={renderCopyButton(t`Copy thumbprint`, thumbprint)}>
        {groupDigits(thumbprint)}
      </InfoRow>
      <InfoRow label={t`Serial number`} isMonospace action={renderCopyButton(t`Copy serial number`, serialNumber)}>
        {groupDigits(serialNumber)}
      </InfoRow>
    </RowGroup>
  )
}

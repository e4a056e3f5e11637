import type { PolicySettings } from '@keystow/core/certificates'
import { InfoRow, RowGroup } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatNames } from '../components/CertificateRows'
import { formatMonths, formatRenewal } from '../labels'

export function PolicySummary({ name, settings }: { name: string; settings: PolicySettings }): ReactNode {
  const { t } = useLingui()
  const { subject, alternativeNames, validityMonths, isExportable, isHardwareProtected, format } = settings
  return (
    <RowGroup>
      <InfoRow label={t`Name`}>{name}</InfoRow>
      <InfoRow label={t`Subject`}>{subject}</InfoRow>
      {alternativeNames.length > 0 && <InfoRow label={t`Alternative names`}>{formatNames(alternativeNames)}</InfoRow>}
      <InfoRow label={t`Validity`}>{formatMonths(validityMonths)}</InfoRow>
      <InfoRow label={t`Private key`}>
        {isExportable && !isHardwareProtected ? t`Exportable` : t`Stays in the vault`}
      </InfoRow>
      <InfoRow label={t`Stored as`}>{format.toUpperCase()}</InfoRow>
      <InfoRow label={t`Renewal`}>{formatRenewal(settings)}</InfoRow>
    </RowGroup>
  )
}

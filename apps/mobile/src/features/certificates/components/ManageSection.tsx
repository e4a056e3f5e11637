import type { VaultItem } from '@keystow/core'
import { ListRow, RowGroup, Section } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import BuildingIcon from 'lucide-react-native/icons/building-2'
import ContactIcon from 'lucide-react-native/icons/contact'
import FilePenLineIcon from 'lucide-react-native/icons/file-pen-line'
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text'
import type { ReactNode } from 'react'
import { joinDetails } from '../../../components/format/labels'
import { getItemHref, getVaultHref } from '../../../components/navigation/navigation'
import { formatMonths, formatRenewal, getIssuerLabel, getOperationLabel } from '../labels'
import type { CertificateDetails } from '../useCertificate'

export function ManageSection({
  item,
  details: { settings, operation },
}: {
  item: VaultItem
  details: CertificateDetails
}): ReactNode {
  const policySummary = joinDetails(getIssuerLabel(settings.issuerName), formatMonths(settings.validityMonths))
  const links = [
    {
      icon: ScrollTextIcon,
      title: t`Policy`,
      subtitle: `${policySummary}\n${formatRenewal(settings)}`,
      href: getItemHref(item, '/policy'),
    },
    {
      icon: FilePenLineIcon,
      title: t`Pending operation`,
      subtitle: operation ? getOperationLabel(operation) : t`None`,
      href: getItemHref(item, '/request'),
    },
    {
      icon: BuildingIcon,
      title: t`Issuers`,
      subtitle: t`Authority accounts of this vault`,
      href: getVaultHref(item.vaultName, '/issuers'),
    },
    {
      icon: ContactIcon,
      title: t`Contacts`,
      subtitle: t`Who gets e-mail notices`,
      href: getVaultHref(item.vaultName, '/contacts'),
    },
  ]
  return (
    <Section title={t`Renewal`}>
      <RowGroup>
        {links.map(({ href, ...rowProps }) => (
          <ListRow key={href} tone="certificate" {...rowProps} onPress={() => router.navigate(href)} />
        ))}
      </RowGroup>
    </Section>
  )
}

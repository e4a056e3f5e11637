import type { VaultItem } from '@keystow/core'
import { createPublicExport, type X509Certificate } from '@keystow/core/certificates'
import { ActionSheet, ListRow, RowGroup, Section } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import FileDownIcon from 'lucide-react-native/icons/file-down'
import FileKeyIcon from 'lucide-react-native/icons/file-key'
import { type ReactNode, useState } from 'react'
import { getItemHref } from '../../../components/navigation/navigation'
import { useIsOffline } from '../../../stores/useScope'
import { useShareFile } from '../useShareFile'

interface ExportSectionProps {
  item: VaultItem
  x509: X509Certificate
  isExportable: boolean
}

function findExportObstacle({ item, isExportable }: ExportSectionProps, isOffline: boolean): string | undefined {
  // The policy may have changed since this version was issued, so it does not prove that the key is unexportable.
  if (!isExportable) return t`Its policy doesn't allow exporting the key.`
  if (!item.enabled) return t`Enable the certificate to export its key.`
  return isOffline ? t`Exporting the key needs a connection.` : undefined
}

export function ExportSection(props: ExportSectionProps): ReactNode {
  const { item, x509 } = props
  const shareFile = useShareFile(item.name)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const obstacle = findExportObstacle(props, useIsOffline())
  const formats = [
    { format: 'cer', label: 'CER', description: t`Binary, for Windows and Java` },
    { format: 'pem', label: 'PEM', description: t`Text, for Linux and most web servers` },
  ] as const

  return (
    <Section title={t`Export`}>
      <RowGroup>
        <ListRow
          icon={FileDownIcon}
          tone="certificate"
          title={t`Export public`}
          subtitle={t`The certificate as CER or PEM`}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={FileKeyIcon}
          tone="certificate"
          title={t`Export private`}
          subtitle={obstacle ?? t`With its key, protected by a password`}
          isDisabled={obstacle !== undefined}
          onPress={() => router.navigate(getItemHref(item, '/export'))}
        />
      </RowGroup>
      <ActionSheet
        title={t`Export public`}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={formats.map(({ format, ...texts }) => ({
          ...texts,
          icon: FileDownIcon,
          onPress: () => shareFile(format, createPublicExport(x509, format)),
        }))}
      />
    </Section>
  )
}

import { fromTagEntries, type ItemVersion, type KnownVault, type TagEntry, type VaultItem } from '@keystow/core'
import { type CertificateWithKey, type KeyFileFormat, prepareImport } from '@keystow/core/certificates'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'

export interface ImportValues {
  name: string
  format: KeyFileFormat
  tags: TagEntry[]
}

/** Creates a certificate from an opened file, or adds a version to `existingItem` after a confirmation. */
export function useImportCertificate(
  vault: KnownVault,
  existingItem: VaultItem | undefined,
  onImported: (version: ItemVersion) => void
): Action<[ImportValues, CertificateWithKey]> {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()

  return useAction(async (values: ImportValues, certificate: CertificateWithKey) => {
    const { name, format } = values
    const isNewVersion = existingItem !== undefined
    const isConfirmed =
      !isNewVersion ||
      (await confirm({
        title: t`Add a version to ${name}?`,
        message: t`It becomes the current version, and apps get it from now on. An import can reset the issuer and the renewal, so check the policy afterwards.`,
        confirmLabel: t`Add version`,
      }))
    if (!isConfirmed) return

    const tags = { ...existingItem?.tags, ...fromTagEntries(values.tags) }
    const write = prepareImport(scope.api, scope.services.crypto, vault, {
      name,
      tags,
      certificate,
      format,
      isNewVersion,
    })
    const { metadata } = await writeOnce([values, certificate.chain[0].der], write)
    recordCurrentVersion(scope, metadata)
    showToast({ message: t`Imported ${name}` })
    onImported(metadata)
  })
}

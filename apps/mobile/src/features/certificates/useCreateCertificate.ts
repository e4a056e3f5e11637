import { fromTagEntries, type KnownVault } from '@keystow/core'
import { applyPolicySettings, prepareCertificateCreation } from '@keystow/core/certificates'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { type PolicyValues, toPolicySettings } from './policy/policyForm'

/** Requests the certificate and puts it in the inventory before it calls `onRequested`. */
export function useCreateCertificate(vault: KnownVault, onRequested: (name: string) => void): Action<[PolicyValues]> {
  const scope = useScope()
  const writeOnce = useWriteOnce()
  const { api, inventory } = scope

  return useAction(async (values: PolicyValues) => {
    const { name } = values
    const request = {
      name,
      policy: applyPolicySettings({}, toPolicySettings(values)),
      tags: fromTagEntries(values.tags),
    }
    await writeOnce(values, prepareCertificateCreation(api, vault, request))
    // The request has succeeded, so a failed read must not be reported as its failure.
    await api.certificates.get(vault, { name }).then(
      ({ metadata }) => recordCurrentVersion(scope, metadata),
      () => void inventory.syncVault(vault.name)
    )
    onRequested(name)
  })
}

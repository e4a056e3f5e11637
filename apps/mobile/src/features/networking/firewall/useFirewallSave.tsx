import type { KnownVault, Vault } from '@keystow/core'
import { getVaultError, getVaultLists, type InventoryState } from '@keystow/core/inventory'
import {
  countFirewallChanges,
  diffNetworkRules,
  type FirewallChange,
  type FirewallPreview,
  type NetworkRules,
  prepareFirewallChange,
  previewFirewallChange,
} from '@keystow/core/network'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ActionStatus, useAction } from '../../../components/hooks/useAction'
import { useWriteOnce } from '../../../components/hooks/useWriteOnce'
import { useScope } from '../../../stores/useScope'
import { recordNetworkRules } from '../recordNetworkRules'
import { FirewallReview } from './FirewallReview'

interface FirewallDraft {
  /** The rules when the editor opened. */
  savedRules: NetworkRules
  change: FirewallChange
  serviceEndpointSubnetIds: readonly string[]
}

interface FirewallSave extends ActionStatus {
  /** Shows the change against Azure's current rules, and saves it once the user confirms. */
  review(): Promise<void>
}

function findBlockedVault(state: InventoryState): KnownVault | undefined {
  return [...state.vaults.values()].find(({ name }) => getVaultError(getVaultLists(state, name))?.kind === 'firewall')
}

export function useFirewallSave(vault: Vault, draft: FirewallDraft, onSaved: () => void): FirewallSave {
  const { t } = useLingui()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()
  const { api, inventory } = scope
  const { savedRules, change, serviceEndpointSubnetIds } = draft
  const vaultName = vault.name

  const save = useAction(async () => {
    const rules = await writeOnce(draft, prepareFirewallChange(api, vault, change, serviceEndpointSubnetIds))
    await recordNetworkRules(scope, vaultName, rules)
    showToast({ message: t`Saved the firewall` })
    onSaved()
  })

  async function confirmPreview(preview: FirewallPreview): Promise<boolean> {
    if (countFirewallChanges(preview.remainingChange) + serviceEndpointSubnetIds.length === 0) return true
    const hasConcurrentChange = countFirewallChanges(diffNetworkRules(savedRules, preview.currentRules)) > 0
    return confirm({
      title: t`Change the firewall of ${vaultName}?`,
      message: t`Azure can take a few minutes to apply it.`,
      content: (
        <FirewallReview
          preview={preview}
          serviceEndpointSubnetIds={serviceEndpointSubnetIds}
          hasConcurrentChange={hasConcurrentChange}
        />
      ),
      confirmLabel: t`Save`,
      isDestructive: preview.warning !== null,
    })
  }

  const review = useAction(async () => {
    save.clearError()
    const preview = await previewFirewallChange(api, vault, change, findBlockedVault(inventory.store.getState()))
    // Not awaited: the time that the user takes to answer is not a slow request.
    void confirmPreview(preview).then((isConfirmed) => (isConfirmed ? save.run() : undefined))
  })

  return {
    isPending: review.isPending || save.isPending,
    error: review.error ?? save.error,
    retry: review.run,
    review: review.run,
  }
}

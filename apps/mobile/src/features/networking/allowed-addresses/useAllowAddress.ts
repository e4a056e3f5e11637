import type { Vault } from '@keystow/core'
import { type DataAccess, probeDataAccess, waitForDataAccess } from '@keystow/core/network'
import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from 'expo-router'
import { useState } from 'react'
import { type Action, useAction } from '../../../components/hooks/useAction'
import { type Request, useRequest } from '../../../components/hooks/useRequest'
import { goBack } from '../../../components/navigation/navigation'
import { useScope } from '../../../stores/useScope'
import { addAddressRule } from './addressRules'

interface AllowAddressFlow {
  /** Azure's latest answer to a data request from this device. */
  access: Request<DataAccess>
  /** Adds the rule and waits until it takes effect, also after the user has left the screen. */
  allow: Action<[address: string]>
  /** The address whose rule has been saved. */
  savedAddress: string | null
}

export function useAllowAddress(vault: Vault): AllowAddressFlow {
  const { t } = useLingui()
  const scope = useScope()
  const navigation = useNavigation()
  const showToast = useToast()
  const vaultName = vault.name
  const { api, inventory } = scope
  const [savedAddress, setSavedAddress] = useState<string | null>(null)

  // The address in the inventory's error may be from another network, so the screen asks again.
  const access = useRequest(vaultName, async (signal) => {
    const result = await probeDataAccess(api, vault, { signal })
    if (result.status === 'allowed') void inventory.syncVault(vaultName)
    return result
  })

  const allow = useAction(async (address: string) => {
    await addAddressRule(scope, vault, address)
    setSavedAddress(address)
    const result = await waitForDataAccess(api, vault, address)
    if (result.status !== 'allowed') return access.setData(result)
    void inventory.syncVault(vaultName)
    showToast({ message: t`This device can now reach ${vaultName}` })
    if (navigation.isFocused()) goBack()
    else access.setData(result)
  })

  return { access, allow, savedAddress }
}

import type { Vault } from '@keystow/core'
import { type DataAccess, probeDataAccess, waitForDataAccess } from '@keystow/core/network'
import { useEffect, useRef, useState } from 'react'
import { type Action, useAction } from '../../../components/hooks/useAction'
import { type Request, useRequest } from '../../../components/hooks/useRequest'
import { useScope } from '../../../stores/useScope'
import { addAddressRule } from './addressRules'

interface AllowAddressFlow {
  /** Azure's latest answer to a data request from this device. */
  access: Request<DataAccess>
  /** Adds the rule and waits until it takes effect. */
  allow: Action<[address: string]>
  /** The address whose rule has been saved. */
  savedAddress: string | null
}

export function useAllowAddress(vault: Vault, onAllowed: () => void): AllowAddressFlow {
  const scope = useScope()
  const { api, inventory } = scope
  const [savedAddress, setSavedAddress] = useState<string | null>(null)
  const controllerRef = useRef<AbortController | null>(null)
  useEffect(() => () => controllerRef.current?.abort(), [])

  // The address in the inventory's error may be from another network, so the screen asks again.
  const access = useRequest(vault.name, async (signal) => {
    const result = await probeDataAccess(api, vault, { signal })
    if (result.status === 'allowed') void inventory.syncVault(vault.name)
    return result
  })

  const allow = useAction(async (address: string) => {
    const controller = new AbortController()
    controllerRef.current = controller
    await addAddressRule(scope, vault, address)
    setSavedAddress(address)
    const result = await waitForDataAccess(api, vault, address, { signal: controller.signal })
    if (result.status !== 'allowed') return access.setData(result)
    void inventory.syncVault(vault.name)
    onAllowed()
  })

  return { access, allow, savedAddress }
}

import { isVaultError } from '@keystow/core'
import { buildVocabulary } from '@keystow/core/search'
import { useEffect, useState } from 'react'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'

/** Indexes the inventory in the background. Returns the words of the last finished run, and none before it. */
export function useVocabulary(): readonly string[] {
  const { clock } = useScope().services
  const vaults = useInventory((state) => state.vaults)
  const lists = useInventory((state) => state.lists)
  const [vocabulary, setVocabulary] = useState<readonly string[]>([])

  useEffect(() => {
    const controller = new AbortController()
    buildVocabulary({ vaults, lists }, clock, controller.signal).then(setVocabulary, (error: unknown) => {
      if (!isVaultError(error, 'cancelled')) throw error
    })
    return () => controller.abort()
  }, [vaults, lists, clock])

  return vocabulary
}

import type { SecretWithValue } from '@keystow/core'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'

/** Returns a function that authenticates and only then requests the current value. It resolves to null without a pass. */
export function useReadSecret({ vault, item }: ItemScreenProps): (reason: string) => Promise<SecretWithValue | null> {
  const { api, inventory } = useScope()
  const authenticate = useAuthenticate()

  return async (reason) => {
    if (!(await authenticate(reason))) return null
    const secret = await api.secrets.getValue(vault, { name: item.name })
    inventory.upsertItem(secret.metadata)
    return secret
  }
}

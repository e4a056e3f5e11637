import type { SecretWithValue } from '@keystow/core'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { useAuthenticate } from '../security'

type ReadSecret = (reason: string, version?: string) => Promise<SecretWithValue | null>

/**
 * Returns a function that authenticates and only then requests a value, by default the current one.
 * It resolves to null without a pass.
 */
export function useReadSecret({ vault, item }: ItemScreenProps): ReadSecret {
  const scope = useScope()
  const authenticate = useAuthenticate()

  return async (reason, version) => {
    if (!(await authenticate(reason))) return null
    const secret = await scope.api.secrets.getValue(vault, { name: item.name, version })
    if (version === undefined) recordCurrentVersion(scope, secret.metadata)
    return secret
  }
}

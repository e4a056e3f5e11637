import type { VaultApi } from '../api/vaultApi'
import { isVaultError } from '../http/VaultError'
import type { VaultAddress } from '../model/vault'
import type { SecretWithValue } from '../secrets/secretsApi'

/** An undefined id stands for the current version. */
export type VersionId = string | undefined

export interface VersionPair {
  older: SecretWithValue
  newer: SecretWithValue
}

/**
 * Reads both values, or names the first version that is disabled. Versions created in the same second keep the order
 * of `versionIds`. Call it only after user authentication.
 */
export async function readVersionPair(
  api: VaultApi,
  vault: VaultAddress,
  name: string,
  [firstId, secondId]: readonly [VersionId, VersionId]
): Promise<VersionPair | { disabledVersionId: VersionId }> {
  const readVersion = (version: VersionId): Promise<SecretWithValue | null> =>
    api.secrets
      .getValue(vault, { name, version })
      .catch((error: unknown) => (isVaultError(error, 'disabled') ? null : Promise.reject(error)))

  const [first, second] = await Promise.all([readVersion(firstId), readVersion(secondId)])
  if (!first || !second) return { disabledVersionId: first ? secondId : firstId }
  return first.metadata.createdAt > second.metadata.createdAt
    ? { older: second, newer: first }
    : { older: first, newer: second }
}

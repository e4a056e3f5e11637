import { countReadVaults } from '@keystow/core/inventory'
import { plural } from '@lingui/core/macro'
import { useInventory } from '../../stores/useInventory'

/** Says how many vaults a total covers. Returns undefined while there are no vaults. */
export function useCoverageText(): string | undefined {
  const readCount = useInventory(countReadVaults)
  const vaultCount = useInventory((state) => state.vaults.size)
  if (vaultCount === 0) return undefined
  return plural(vaultCount, { one: `${readCount} of # vault read`, other: `${readCount} of # vaults read` })
}

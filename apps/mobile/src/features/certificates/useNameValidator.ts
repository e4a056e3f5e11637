import { isSameName, type KnownVault, type VaultItem } from '@keystow/core'
import { useLingui } from '@lingui/react/macro'
import { validateItemName } from '../../components/forms/formHelpers'
import { useItemList } from '../../stores/useInventory'

/** Azure adds a secret and a key with the certificate's name, so it refuses a name that one of those has. */
export function useNameValidator(vault: KnownVault): (name: string) => string | undefined {
  const { t } = useLingui()
  const secrets = useItemList(vault.name, 'secret').items
  const keys = useItemList(vault.name, 'key').items

  return (name) => {
    const hasName = (item: VaultItem): boolean => isSameName(item.name, name)
    if (secrets.some(hasName)) return t`A secret in this vault has this name.`
    return keys.some(hasName) ? t`A key in this vault has this name.` : validateItemName(name)
  }
}

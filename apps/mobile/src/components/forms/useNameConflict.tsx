import { type ItemKind, isSameName, isVaultError, type KnownVault } from '@keystow/core'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { useItemList } from '../../stores/useInventory'
import type { Action } from '../hooks/useAction'
import { DeletedNameNotice } from '../items/DeletedNameNotice'

interface NameConflict {
  /** For the name field: the vault is known to have a live item with this name. */
  hint: string | undefined
  /** For `FormScreen`: the save failed because a deleted item has the name. */
  notice: ReactNode
}

/** What a create form shows about a name that is in use. `assertNameIsUnused` makes the binding check. */
export function useNameConflict(
  vault: KnownVault,
  kind: ItemKind,
  name: string,
  save: Pick<Action<[]>, 'error' | 'clearError' | 'isPending'>
): NameConflict {
  const { t } = useLingui()
  const existingName = useItemList(vault.name, kind).items.find((item) => isSameName(item.name, name))?.name
  return {
    hint: existingName && !save.isPending ? t`${existingName} already exists in this vault.` : undefined,
    notice: isVaultError(save.error, 'deletedNameConflict') ? (
      <DeletedNameNotice vault={vault} item={{ kind, name }} onRecovered={save.clearError} />
    ) : undefined,
  }
}

import { type ItemReference, toVaultError, VaultError } from '@keystow/core'
import { ActionSheet, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { usePathname } from 'expo-router'
import CopyIcon from 'lucide-react-native/icons/copy'
import { type ReactNode, useEffect } from 'react'
import { useStore } from 'zustand'
import { describeError } from '../../../components/errors/describeError'
import { TABS } from '../../../components/shell/tabs'
import { useShortcuts } from '../../../stores/shortcuts'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { getQuickCopyOffer } from '../quickCopyOffer'
import { useCopySensitive } from '../useCopySensitive'

/** The sheet closes on a press, so a copy that takes longer needs a notice. */
const SLOW_COPY_MS = 2000

/** Lists the favourite secrets after an unlock. It stays away from an open draft or a deep link's screen. */
export function QuickCopySheet(): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const showToast = useToast()
  const copySensitive = useCopySensitive()
  const offer = getQuickCopyOffer(scope)
  const { isOpen } = useStore(offer.store)
  const secrets = useShortcuts().favorites.flatMap((favorite) => (favorite.kind === 'secret' ? [favorite] : []))
  const pathname = usePathname()
  const isAvailable = !useIsOffline() && TABS.some(({ href }) => href === pathname)

  useEffect(() => {
    if (isOpen && !isAvailable) offer.close()
  }, [isOpen, isAvailable, offer])

  async function copySecret({ vaultName, name }: ItemReference): Promise<void> {
    await scope.inventory.ready
    const vault = scope.inventory.store.getState().vaults.get(vaultName)
    if (!vault) throw new VaultError('notFound')
    await copySensitive((await scope.api.secrets.getValue(vault, { name })).value)
  }

  async function startCopy(secret: ItemReference): Promise<void> {
    const { name } = secret
    const timer = setTimeout(() => showToast({ message: t`Copying ${name}…` }), SLOW_COPY_MS)
    await copySecret(secret).catch(reportFailure)
    clearTimeout(timer)
  }

  function reportFailure(error: unknown): void {
    const { title } = describeError(toVaultError(error))
    showToast({ message: t`Nothing was copied. ${title}.`, isError: true })
  }

  return (
    <ActionSheet
      title={t`Copy a favourite`}
      isOpen={isOpen && isAvailable && secrets.length > 0}
      onClose={offer.close}
      actions={secrets.map((secret) => ({
        label: secret.name,
        description: secret.vaultName,
        icon: CopyIcon,
        onPress: () => startCopy(secret),
      }))}
    />
  )
}

import { ITEM_COLLECTIONS } from '@keystow/core'
import { type MenuAction, MenuButton, MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import ArchiveIcon from 'lucide-react-native/icons/archive'
import ClockIcon from 'lucide-react-native/icons/clock'
import LinkIcon from 'lucide-react-native/icons/link'
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal'
import { type ReactNode, useEffect } from 'react'
import { addRecentItem } from '../../stores/shortcuts'
import { useIsOffline, useScope } from '../../stores/useScope'
import { FavoriteButton } from '../FavoriteButton'
import { formatExpiry } from '../format/dates'
import { getKindLabel } from '../format/labels'
import { useCopyText } from '../hooks/useCopyText'
import { useNow } from '../hooks/useNow'
import type { ItemScreenProps } from '../navigation/ItemRoute'
import { getItemActionHref } from '../navigation/navigation'
import { Screen, type ScreenProps } from '../navigation/Screen'
import { SEVERITY_TONES, useExpirySeverity } from './ItemStatusBadge'

interface ItemDetailScreenProps
  extends ItemScreenProps,
    Pick<ScreenProps, 'footer' | 'accessory' | 'onRefresh' | 'children'> {
  /** Follow the actions that every kind has. */
  menuActions?: readonly MenuAction[]
}

/** The frame of a secret's, key's or certificate's detail: title, favourite toggle and menu. */
export function ItemDetailScreen({ vault, item, menuActions = [], ...screenProps }: ItemDetailScreenProps): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const copyText = useCopyText()
  const isOffline = useIsOffline()
  const { kind, name, vaultName } = item
  const kindLabel = getKindLabel(kind)

  useEffect(() => {
    // The list of recent items is a convenience, so a failed save is not reported.
    addRecentItem(scope, { kind, name, vaultName }).catch(() => undefined)
  }, [scope, kind, name, vaultName])

  const sharedActions: MenuAction[] = [
    {
      label: t`Copy URI`,
      icon: LinkIcon,
      onPress: () => copyText(`${vault.vaultUri}/${ITEM_COLLECTIONS[kind]}/${name}`),
    },
    {
      label: t`Change attributes`,
      icon: SlidersHorizontalIcon,
      isDisabled: isOffline,
      onPress: () => router.navigate(getItemActionHref(item, 'attributes')),
    },
    {
      label: t`Back up`,
      icon: ArchiveIcon,
      isDisabled: isOffline,
      onPress: () => router.navigate(getItemActionHref(item, 'backup')),
    },
  ]

  return (
    <Screen
      title={name}
      subtitle={t`${kindLabel} in ${vaultName}`}
      actions={
        <>
          <FavoriteButton target={item} />
          <MenuButton title={name} actions={[...sharedActions, ...menuActions]} />
        </>
      }
      onRefresh={() => scope.inventory.syncVault(vaultName)}
      {...screenProps}
    />
  )
}

/** Warns about an item that is expired or within a threshold. The default action changes the date. */
export function ExpiryNotice({
  item,
  action,
}: Pick<ItemScreenProps, 'item'> & { action?: { label: string; onPress(): unknown } }): ReactNode {
  const { t } = useLingui()
  const now = useNow()
  const isOffline = useIsOffline()
  const severity = useExpirySeverity(item.expires)
  if (!severity) return null

  const changeDateAction = {
    label: t`Change date`,
    onPress: () => router.navigate(getItemActionHref(item, 'attributes')),
  }
  return (
    <MessageBox
      tone={SEVERITY_TONES[severity]}
      icon={ClockIcon}
      title={formatExpiry(item.expires, now)}
      action={isOffline ? undefined : (action ?? changeDateAction)}
    />
  )
}

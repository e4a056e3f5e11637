import { hasVaultResource, type KnownVault, summarizeExpiry } from '@keystow/core'
import { getVaultError, getVaultItems, getVaultLists, isVaultRead, type VaultLists } from '@keystow/core/inventory'
import { Badge, Icon, ListRow, Spinner } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ClockIcon from 'lucide-react-native/icons/clock'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { useSettings } from '../../stores/settings'
import { useInventory } from '../../stores/useInventory'
import { describeError, summarizeError } from '../errors/describeError'
import { joinDetails } from '../format/labels'
import { formatRegion } from '../format/regions'
import { useNow } from '../hooks/useNow'
import { SEVERITY_TONES } from '../items/ItemStatusBadge'
import { getVaultHref, useOpenScreen } from '../navigation/navigation'

function getSubtitle(vault: KnownVault, lists: VaultLists, itemCount: number): string {
  const error = getVaultError(lists)
  if (error) return summarizeError(error)
  const contents = isVaultRead(lists) ? plural(itemCount, { one: '# item', other: '# items' }) : t`Reading…`
  return joinDetails(hasVaultResource(vault) && formatRegion(vault.location), contents)
}

interface VaultRowProps {
  vault: KnownVault
  /** Replaces the plain name, for example to highlight a match. */
  title?: ReactNode
  isSelected?: boolean
}

export function VaultRow({ vault, title = vault.name, isSelected }: VaultRowProps): ReactNode {
  const openScreen = useOpenScreen()
  const lists = useInventory((state) => getVaultLists(state, vault.name))
  const items = getVaultItems(lists)
  const { itemCount, worstSeverity } = summarizeExpiry(items, useNow(), useSettings().thresholds)
  const error = getVaultError(lists)

  const severityLabel = worstSeverity === 'warning' ? t`expiring` : t`expiring, urgent`
  const badge = worstSeverity && (
    <Badge
      icon={ClockIcon}
      tone={SEVERITY_TONES[worstSeverity]}
      label={String(itemCount)}
      description={`${itemCount} ${severityLabel}`}
    />
  )
  const readIndicator = error ? (
    <Icon icon={describeError(error).icon} color="warning" />
  ) : (
    !isVaultRead(lists) && <Spinner />
  )

  return (
    <ListRow
      icon={VaultIcon}
      title={title}
      subtitle={getSubtitle(vault, lists, items.length)}
      status={badge}
      trailing={readIndicator || undefined}
      isSelected={isSelected}
      onPress={() => openScreen(getVaultHref(vault.name))}
    />
  )
}

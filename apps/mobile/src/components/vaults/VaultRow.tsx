import { hasVaultResource, ITEM_KINDS, type ItemKind, type KnownVault, summarizeExpiry } from '@keystow/core'
import { getVaultItems, getVaultLists, summarizeVault, type VaultSummary } from '@keystow/core/inventory'
import { Badge, Icon, ListRow, Spinner } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import ClockIcon from 'lucide-react-native/icons/clock'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { useSettings } from '../../stores/settings'
import { useInventory } from '../../stores/useInventory'
import { describeError, summarizeError } from '../errors/describeError'
import { formatAge } from '../format/dates'
import { getKindPluralLabel, joinDetails } from '../format/labels'
import { formatRegion } from '../format/regions'
import { useNow } from '../hooks/useNow'
import { SEVERITY_TONES } from '../items/ItemStatusBadge'
import { getVaultHref, useOpenScreen } from '../navigation/navigation'

function describeRole(permittedKinds: readonly ItemKind[]): string | null {
  if (permittedKinds.length === ITEM_KINDS.length) return null
  const [firstKind = '', secondKind] = permittedKinds.map((kind) => getKindPluralLabel(kind).toLowerCase())
  return secondKind ? t`${firstKind} and ${secondKind} only` : t`${firstKind} only`
}

function getSubtitle(vault: KnownVault, summary: VaultSummary, now: number): string {
  const { itemCount, error, permittedKinds, syncedAt, isIncomplete } = summary
  if (error) {
    const cause = summarizeError(error)
    const age = syncedAt !== null && formatAge(syncedAt, now)
    return age ? t`${cause}\nSaved ${age}` : cause
  }
  const region = hasVaultResource(vault) && formatRegion(vault.location)
  if (isIncomplete) return joinDetails(region, itemCount > 0 ? t`${itemCount} read…` : t`Reading…`)
  return joinDetails(region, plural(itemCount, { one: '# item', other: '# items' }), describeRole(permittedKinds))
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
  const now = useNow()
  const summary = summarizeVault(lists)
  const { itemCount, worstSeverity } = summarizeExpiry(getVaultItems(lists), now, useSettings().thresholds)

  const severityLabel = worstSeverity === 'warning' ? t`expiring` : t`expiring, urgent`
  const badge = worstSeverity && (
    <Badge
      icon={ClockIcon}
      tone={SEVERITY_TONES[worstSeverity]}
      label={String(itemCount)}
      description={`${itemCount} ${severityLabel}`}
    />
  )
  const readIndicator = summary.error ? (
    <Icon icon={describeError(summary.error).icon} color="warning" />
  ) : (
    summary.isIncomplete && <Spinner />
  )

  return (
    <ListRow
      icon={VaultIcon}
      title={title}
      subtitle={getSubtitle(vault, summary, now)}
      status={badge}
      trailing={readIndicator || undefined}
      isSelected={isSelected}
      onPress={() => openScreen(getVaultHref(vault.name))}
    />
  )
}

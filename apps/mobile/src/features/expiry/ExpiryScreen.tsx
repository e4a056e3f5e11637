import type { KnownVault } from '@keystow/core'
import { createExpiryReport, getExpiryGroups } from '@keystow/core/expiry'
import { getVaultError, getVaultLists, type InventoryState } from '@keystow/core/inventory'
import { PAGE_MARGIN, StateView, useIsWide, XStack, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check'
import { type ReactNode, useDeferredValue } from 'react'
import { FilterChip } from '../../components/FilterChip'
import { joinDetails } from '../../components/format/labels'
import { useNow } from '../../components/hooks/useNow'
import { EntryList } from '../../components/items/EntryList'
import { TabScreen } from '../../components/navigation/Screen'
import { InventoryFallback } from '../../components/vaults/InventoryFallback'
import { useCoverageText } from '../../components/vaults/useCoverageText'
import { useSettings } from '../../stores/settings'
import { useInventory } from '../../stores/useInventory'
import { useScope } from '../../stores/useScope'
import { ExpiryOverview } from './components/ExpiryOverview'
import { ExportButton } from './components/ExportButton'
import { EXPIRY_CATEGORIES, getCategoryLabel, getEmptyMessage, getEmptyTitle, getGroupLabel } from './expiryLabels'
import { useExpiryCategory } from './useExpiryCategory'

function getFailedVaults(state: InventoryState): KnownVault[] {
  return [...state.vaults.values()].filter(({ name }) => getVaultError(getVaultLists(state, name)) !== null)
}

export function ExpiryScreen(): ReactNode {
  const scope = useScope()
  const now = useNow()
  const { thresholds } = useSettings()
  const isWide = useIsWide()
  const [category, setCategory] = useExpiryCategory()
  const coverageText = useCoverageText()
  const state = useDeferredValue(useInventory((currentState) => currentState))

  const report = createExpiryReport(state, now, thresholds)
  const { counts } = report
  const groups = getExpiryGroups(state, category, now, thresholds)
  const failedVaults = getFailedVaults(state)
  const failedCount = failedVaults.length
  const failedTenantCount = state.tenantFailures.length
  const isVaultListStale = state.discovery.error !== null && state.vaults.size > 0
  const isComplete = failedCount === 0 && failedTenantCount === 0 && !isVaultListStale
  const hasItems = counts.all > 0
  const subtitle = joinDetails(
    coverageText,
    failedCount > 0 && t`${failedCount} unavailable`,
    failedTenantCount > 0 && plural(failedTenantCount, { one: '# tenant not read', other: '# tenants not read' }),
    isVaultListStale && t`list not refreshed`
  )

  const listGroups = [
    ...groups.map((group) => ({
      key: group.name,
      title: joinDetails(getGroupLabel(group), String(group.items.length)),
      rows: group.items,
    })),
    { key: 'failed', title: joinDetails(t`Vaults not read`, String(failedCount)), rows: failedVaults },
  ]
  const categoryOptions = EXPIRY_CATEGORIES.map((value) => ({
    value,
    label: joinDetails(getCategoryLabel(value), String(counts[value])),
  }))

  const header = (
    <YStack px={PAGE_MARGIN} gap="2">
      {hasItems && (
        <>
          {!isWide && <ExpiryOverview report={report} />}
          <XStack>
            <FilterChip label={t`Show`} options={categoryOptions} value={category} onChange={setCategory} />
          </XStack>
        </>
      )}
      {counts[category] === 0 && (
        <InventoryFallback>
          <StateView
            icon={CalendarCheckIcon}
            tone={isComplete && hasItems ? 'success' : 'accent'}
            title={getEmptyTitle(hasItems ? category : 'all')}
            message={getEmptyMessage({ isComplete, hasItems })}
          />
        </InventoryFallback>
      )}
    </YStack>
  )

  return (
    <TabScreen
      title={t`Expiry`}
      subtitle={subtitle}
      actions={hasItems && <ExportButton groups={groups} />}
      isScrollable={false}
    >
      <EntryList
        scrollResetKey={isWide ? category : undefined}
        header={header}
        groups={listGroups}
        onRefresh={scope.inventory.syncAll}
      />
    </TabScreen>
  )
}

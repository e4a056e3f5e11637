import { countExpiringItems, getSyncProgress, hasExpiredItems } from '@keystow/core/inventory'
import {
  ActionCard,
  ButtonRow,
  HeroBackground,
  IconButton,
  MenuButton,
  PAGE_MARGIN,
  PageTitle,
  ProgressBar,
  useIsWide,
  XStack,
  YStack,
} from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import { router } from 'expo-router'
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock'
import PlusIcon from 'lucide-react-native/icons/plus'
import RefreshIcon from 'lucide-react-native/icons/refresh-cw'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatAge } from '../../../components/format/dates'
import { joinDetails } from '../../../components/format/labels'
import { useNow } from '../../../components/hooks/useNow'
import { useOpenScreen } from '../../../components/navigation/navigation'
import { useCoverageText } from '../../../components/vaults/useCoverageText'
import { useSettings } from '../../../stores/settings'
import { useInventory, useOrganizationName } from '../../../stores/useInventory'
import { useIsOffline, useScope } from '../../../stores/useScope'

/** Lies in the gap below the title, so that nothing moves when a sync starts or ends. */
function SyncProgress(): ReactNode {
  const progress = useInventory(getSyncProgress)
  if (useIsOffline() || progress === null) return null
  return (
    <YStack position="absolute" l={0} r={0} b={-9}>
      <ProgressBar value={progress} label={t`Reading vaults`} height={3} />
    </YStack>
  )
}

function VaultListMenu({ variant }: { variant?: 'onHero' }): ReactNode {
  const { inventory } = useScope()
  const openScreen = useOpenScreen()
  const isOffline = useIsOffline()
  const actions = [
    { label: t`Refresh`, icon: RefreshIcon, isDisabled: isOffline, onPress: inventory.syncAll },
    { label: t`Deleted vaults`, icon: TrashIcon, onPress: () => openScreen('/deleted-vaults') },
  ]
  return <MenuButton title={t`Vaults`} label={t`Vault list actions`} variant={variant} actions={actions} />
}

function ExpiringCard(): ReactNode {
  const now = useNow()
  const { thresholds } = useSettings()
  const expiringCount = useInventory((state) => countExpiringItems(state, now, thresholds))
  const includesExpired = useInventory((state) => hasExpiredItems(state, now, thresholds))
  const countTitle = includesExpired
    ? plural(expiringCount, { one: '# needs\nattention', other: '# need\nattention' })
    : t`${expiringCount} expiring\nsoon`
  const title = expiringCount > 0 ? countTitle : t`Check\nexpiry`
  return (
    <ActionCard variant="primary" icon={CalendarClockIcon} title={title} onPress={() => router.navigate('/expiry')} />
  )
}

/** A phone's list starts with it. A tablet shows it beside the list, whose own header has the menu and the progress. */
export function VaultsHero({ accountButton }: { accountButton: ReactNode }): ReactNode {
  const isWide = useIsWide()
  const insets = useSafeAreaInsets()
  const openScreen = useOpenScreen()
  const isOffline = useIsOffline()
  const now = useNow()
  const coverageText = useCoverageText()
  const syncedAt = useInventory((state) => state.discovery.syncedAt)
  const isSyncing = useInventory((state) => getSyncProgress(state) !== null) && !isOffline
  const age = syncedAt !== null && formatAge(syncedAt, now)
  const statusText = isSyncing ? t`updating…` : age && t`updated ${age}`
  const emptyListText = isSyncing ? t`Looking for your vaults…` : age && t`Updated ${age}`
  const subtitle = coverageText ? joinDetails(coverageText, statusText) : joinDetails(emptyListText)

  return (
    <YStack gap="3" px={PAGE_MARGIN} pt={insets.top + (isWide ? PAGE_MARGIN : 12)} pb="9">
      <HeroBackground />
      <XStack justify="space-between" gap="3">
        {accountButton}
        {!isWide && <VaultListMenu variant="onHero" />}
      </XStack>
      <YStack mb="1">
        <PageTitle title={isWide ? t`Overview` : t`Vaults`} subtitle={subtitle} />
        {!isWide && <SyncProgress />}
      </YStack>
      <ButtonRow>
        <ExpiringCard />
        <ActionCard
          variant="secondary"
          icon={PlusIcon}
          title={t`New\nvault`}
          isDisabled={isOffline}
          onPress={() => openScreen('/new-vault')}
        />
      </ButtonRow>
    </YStack>
  )
}

export function VaultListPaneHeader(): ReactNode {
  const insets = useSafeAreaInsets()
  const openScreen = useOpenScreen()
  const isOffline = useIsOffline()
  return (
    <YStack mx={PAGE_MARGIN} pt={insets.top + PAGE_MARGIN}>
      <PageTitle
        title={t`Vaults`}
        subtitle={joinDetails(useOrganizationName(), useCoverageText())}
        actions={
          <>
            <VaultListMenu />
            <IconButton
              variant="primary"
              icon={PlusIcon}
              label={t`New vault`}
              isDisabled={isOffline}
              onPress={() => openScreen('/new-vault')}
            />
          </>
        }
      />
      <SyncProgress />
    </YStack>
  )
}

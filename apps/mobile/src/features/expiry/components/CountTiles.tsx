import type { ExpiryCategory, ExpiryReport } from '@keystow/core/expiry'
import { Card, type ColorName, Text, Touchable, useIsLargeText, XStack, YStack } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { useSettings } from '../../../stores/settings'
import { useExpiryCategory } from '../useExpiryCategory'

/** A larger count gets the smaller heading size, so that it fits its tile. */
const MAX_LARGE_COUNT = 999
/** With large text each tile has a row of its own, so its count and label share a line. */
const ROW_TILE_PROPS = { flexDirection: 'row', items: 'center', gap: '3' } as const

/** Each tile shows its list. A second press returns to the default list. */
export function CountTiles({ counts }: Pick<ExpiryReport, 'counts'>): ReactNode {
  const [category, setCategory] = useExpiryCategory()
  const warningDays = Math.max(0, ...useSettings().thresholds)
  const isLargeText = useIsLargeText()
  const Layout = isLargeText ? YStack : XStack
  const tiles: { value: ExpiryCategory; label: string; color: ColorName }[] = [
    { value: 'expired', label: t`Expired`, color: 'danger' },
    { value: 'expiring', label: plural(warningDays, { one: 'In # day', other: 'In # days' }), color: 'warning' },
    { value: 'noExpiry', label: t`No expiry`, color: 'text' },
  ]
  const countVariant = tiles.some(({ value }) => counts[value] > MAX_LARGE_COUNT) ? 'heading' : 'title'

  return (
    <Layout gap="2" items="stretch">
      {tiles.map(({ value, label, color }) => (
        <Touchable
          key={value}
          aria-label={`${counts[value]} ${label}`}
          onPress={() => setCategory(value === category ? 'due' : value)}
          style={!isLargeText && { flex: 1 }}
        >
          <Card
            grow={1}
            pl="3"
            pr="1"
            py="2.5"
            borderColor={value === category ? 'text' : 'line'}
            {...(isLargeText && ROW_TILE_PROPS)}
          >
            <Text variant={countVariant} color={counts[value] > 0 ? color : 'text'}>
              {counts[value]}
            </Text>
            <Text variant="caption">{label}</Text>
          </Card>
        </Touchable>
      ))}
    </Layout>
  )
}

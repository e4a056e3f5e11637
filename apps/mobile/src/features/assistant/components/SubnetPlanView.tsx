import type { SubnetPlan } from '@keystow/core/assistant'
import { type ColorName, ListRow, RowGroup, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { formatCount } from '../wording/formatCount'
import { CopyButton } from './CopyButton'

type Segment = SubnetPlan['occupiedSegments'][number]

const SUBNET_COLORS: readonly ColorName[] = ['accent', 'key', 'certificate', 'warning', 'success']

function getSubnetColor(index: number): ColorName {
  return SUBNET_COLORS[index % SUBNET_COLORS.length] ?? 'accent'
}

function Swatch({ color }: { color: ColorName }): ReactNode {
  return <YStack w="3" h="3" rounded="full" backgroundColor={color} />
}

function BarSegment({ segment, color }: { segment: Segment; color: ColorName }): ReactNode {
  return (
    <YStack
      position="absolute"
      h="100%"
      minW={4}
      borderRightWidth={1}
      borderColor="card"
      backgroundColor={color}
      style={{ left: `${segment.offset * 100}%`, width: `${segment.length * 100}%` }}
    />
  )
}

function AddressBar({ plan }: { plan: SubnetPlan }): ReactNode {
  const { t } = useLingui()
  const { addressSpace, subnets, occupiedSegments } = plan
  const plannedFraction = subnets.reduce((sum, { segment }) => sum + segment.length, 0)
  const percent = plannedFraction < 0.01 ? '<1' : Math.round(plannedFraction * 100)
  return (
    <YStack gap="2" p="3.5">
      <XStack justify="space-between" flexWrap="wrap" columnGap="3">
        <Text variant="mono">{addressSpace}</Text>
        <Text variant="caption">{t`${percent}% planned`}</Text>
      </XStack>
      <YStack aria-hidden h="6" rounded="small" overflow="hidden" backgroundColor="line">
        {occupiedSegments.map((segment) => (
          <BarSegment key={`${segment.offset}/${segment.length}`} segment={segment} color="outline" />
        ))}
        {subnets.map(({ cidr, segment }, index) => (
          <BarSegment key={cidr} segment={segment} color={getSubnetColor(index)} />
        ))}
      </YStack>
      {occupiedSegments.length > 0 && (
        <XStack gap="2">
          <Swatch color="outline" />
          <Text variant="caption">{t`Already in use`}</Text>
        </XStack>
      )}
    </YStack>
  )
}

function SubnetRow({ subnet, index }: { subnet: SubnetPlan['subnets'][number]; index: number }): ReactNode {
  const { t } = useLingui()
  const { name, cidr, firstAddress, lastAddress } = subnet
  const number = index + 1
  const hostCount = formatCount(subnet.hostCount)
  const usableCount = formatCount(subnet.usableCount)
  return (
    <ListRow
      leading={<Swatch color={getSubnetColor(index)} />}
      title={name ?? t`Subnet ${number}`}
      action={<CopyButton text={cidr} />}
    >
      <Text variant="mono">{cidr}</Text>
      <Text variant="caption">{t`${hostCount} of ${usableCount} usable addresses`}</Text>
      <Text variant="caption">{t`${firstAddress} to ${lastAddress}`}</Text>
    </ListRow>
  )
}

export function SubnetPlanView({ plan }: { plan: SubnetPlan }): ReactNode {
  return (
    <RowGroup>
      <AddressBar plan={plan} />
      {plan.subnets.map((subnet, index) => (
        <SubnetRow key={subnet.cidr} subnet={subnet} index={index} />
      ))}
    </RowGroup>
  )
}

import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'
import { useIsLargeText } from '../layout/windowSize'

interface ActionCardProps {
  title: string
  icon: IconComponent
  variant: 'primary' | 'secondary'
  isDisabled?: boolean
  onPress(): void
}

/** A large button on the hero. */
export function ActionCard({ title, icon, variant, isDisabled, onPress }: ActionCardProps): ReactNode {
  const color = variant === 'primary' ? 'background' : 'text'
  const singleLineTitle = title.replace('\n', ' ')
  // With large text the cards are stacked, so each is one low row.
  const isRow = useIsLargeText()
  return (
    <Touchable aria-label={singleLineTitle} disabled={isDisabled} onPress={onPress}>
      <YStack
        flexDirection={isRow ? 'row-reverse' : 'column'}
        minH={isRow ? undefined : 106}
        p="3.5"
        justify="space-between"
        rounded="card"
        backgroundColor={variant === 'primary' ? 'text' : 'background'}
      >
        <YStack self={isRow ? 'center' : 'flex-end'}>
          <Icon icon={icon} size={24} color={color} />
        </YStack>
        <Text variant={isRow ? 'button' : 'heading'} color={color}>
          {isRow ? singleLineTitle : title}
        </Text>
      </YStack>
    </Touchable>
  )
}

import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { Touchable } from '../base/Touchable'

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
  return (
    <Touchable aria-label={title.replace('\n', ' ')} disabled={isDisabled} onPress={onPress}>
      <YStack
        minH={106}
        p="3.5"
        justify="space-between"
        rounded="card"
        backgroundColor={variant === 'primary' ? 'text' : 'background'}
      >
        <YStack self="flex-end">
          <Icon icon={icon} size={24} color={color} />
        </YStack>
        <Text variant="heading" color={color}>
          {title}
        </Text>
      </YStack>
    </Touchable>
  )
}

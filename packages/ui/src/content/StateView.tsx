import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack, YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { TONES, type Tone } from '../theme/colors'

export interface StateViewProps {
  icon: IconComponent
  tone?: Tone
  title: string
  message?: ReactNode
  /** The buttons for the next step. */
  children?: ReactNode
}

/** An empty, no-match, error or success state. */
export function StateView({ icon, tone = 'accent', title, message, children }: StateViewProps): ReactNode {
  return (
    <YStack grow={1} items="center" justify="center" gap="2" py="8">
      <YStack p="4" mb="3" rounded="full" borderWidth={2} borderStyle="dashed" borderColor="line">
        <XStack w="24" h="24" justify="center" rounded="full" backgroundColor={TONES[tone].tint}>
          <Icon icon={icon} size={40} color={TONES[tone].color} />
        </XStack>
      </YStack>
      <Text variant="heading" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={{ maxWidth: 340 }}>
          {message}
        </Text>
      ) : null}
      {children ? (
        <YStack gap="2" mt="3" w="100%" maxW={280}>
          {children}
        </YStack>
      ) : null}
    </YStack>
  )
}

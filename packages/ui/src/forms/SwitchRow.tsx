import type { ReactNode } from 'react'
import { XStack, YStack } from '../base/Stacks'
import { ListRow } from '../lists/ListRow'

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  isDisabled?: boolean
  onChange(value: boolean): void
}

/** The whole row is the control. */
export function SwitchRow({ label, description, value, isDisabled, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      trailing={
        <XStack
          w={50}
          h={30}
          px={3}
          justify={value ? 'flex-end' : 'flex-start'}
          rounded="full"
          backgroundColor={value ? 'accent' : 'outline'}
        >
          <YStack w="6" h="6" rounded="full" backgroundColor="background" />
        </XStack>
      }
    />
  )
}

import type { ReactNode } from 'react'
import { Icon, type IconComponent } from '../base/Icon'
import { XStack } from '../base/Stacks'
import { TONES, type Tone } from '../theme/colors'

export function IconTile({ icon, tone = 'accent' }: { icon: IconComponent; tone?: Tone }): ReactNode {
  return (
    <XStack w="10" h="10" justify="center" rounded="small" backgroundColor={TONES[tone].tint}>
      <Icon icon={icon} color={TONES[tone].color} />
    </XStack>
  )
}

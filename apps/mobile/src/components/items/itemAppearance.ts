import type { ItemKind } from '@keystow/core'
import type { IconComponent, Tone } from '@keystow/ui'
import AsteriskIcon from 'lucide-react-native/icons/asterisk'
import FileBadgeIcon from 'lucide-react-native/icons/file-badge'
import KeyRoundIcon from 'lucide-react-native/icons/key-round'

export const ITEM_APPEARANCE: Record<ItemKind, { icon: IconComponent; tone: Tone }> = {
  secret: { icon: AsteriskIcon, tone: 'accent' },
  key: { icon: KeyRoundIcon, tone: 'key' },
  certificate: { icon: FileBadgeIcon, tone: 'certificate' },
}

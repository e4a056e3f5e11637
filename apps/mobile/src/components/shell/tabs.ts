import type { IconComponent } from '@keystow/ui'
import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock'
import SearchIcon from 'lucide-react-native/icons/search'
import SettingsIcon from 'lucide-react-native/icons/settings'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import VaultIcon from 'lucide-react-native/icons/vault'

export type TabName = 'index' | 'expiry' | 'search' | 'assistant' | 'settings'

export interface Tab {
  name: TabName
  href: string
  label: MessageDescriptor
  icon: IconComponent
}

export const TABS: readonly Tab[] = [
  { name: 'index', href: '/', label: msg`Vaults`, icon: VaultIcon },
  { name: 'expiry', href: '/expiry', label: msg`Expiry`, icon: CalendarClockIcon },
  { name: 'search', href: '/search', label: msg`Search`, icon: SearchIcon },
  { name: 'assistant', href: '/assistant', label: msg`Assistant`, icon: SparklesIcon },
  { name: 'settings', href: '/settings', label: msg`Settings`, icon: SettingsIcon },
]

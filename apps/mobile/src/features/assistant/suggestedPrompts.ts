import type { IconComponent, Tone } from '@keystow/ui'
import type { MessageDescriptor } from '@lingui/core'
import { msg } from '@lingui/core/macro'
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock'
import CircleOffIcon from 'lucide-react-native/icons/circle-off'
import GlobeIcon from 'lucide-react-native/icons/globe'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import NetworkIcon from 'lucide-react-native/icons/network'
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert'
import SparklesIcon from 'lucide-react-native/icons/sparkles'

export interface SuggestedPrompt {
  label: MessageDescriptor
  /** Not translated: the query engine reads English. */
  question: string
  icon: IconComponent
  tone: Tone
  /** A prompt on `names` or `subnets` is an example, so it goes into the composer for editing. */
  topic: 'inventory' | 'names' | 'subnets'
}

export const SUGGESTED_PROMPTS: readonly SuggestedPrompt[] = [
  {
    label: msg`What expires this week?`,
    question: 'What expires this week?',
    icon: CalendarClockIcon,
    tone: 'danger',
    topic: 'inventory',
  },
  {
    label: msg`What is disabled?`,
    question: 'What is disabled?',
    icon: CircleOffIcon,
    tone: 'neutral',
    topic: 'inventory',
  },
  {
    label: msg`Plan subnets`,
    question: 'Plan subnets in 10.60.0.0/22 for web 200, app 100 and data 20',
    icon: NetworkIcon,
    tone: 'certificate',
    topic: 'subnets',
  },
  {
    label: msg`Suggest a name`,
    question: 'Suggest a vault name for billing in production in West Europe',
    icon: SparklesIcon,
    tone: 'key',
    topic: 'names',
  },
  {
    label: msg`Which secrets never expire?`,
    question: 'Which secrets never expire?',
    icon: InfinityIcon,
    tone: 'accent',
    topic: 'inventory',
  },
  {
    label: msg`Which vaults lack purge protection?`,
    question: 'Which vaults lack purge protection?',
    icon: ShieldAlertIcon,
    tone: 'warning',
    topic: 'inventory',
  },
  {
    label: msg`Which vaults are open to all networks?`,
    question: 'Which vaults are open to all networks?',
    icon: GlobeIcon,
    tone: 'warning',
    topic: 'inventory',
  },
]

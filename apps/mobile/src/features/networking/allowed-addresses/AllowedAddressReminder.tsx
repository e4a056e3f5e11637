import { MessageBox, useToast, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import DoorOpenIcon from 'lucide-react-native/icons/door-open'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { formatAge } from '../../../components/format/dates'
import { useAction } from '../../../components/hooks/useAction'
import { useNow } from '../../../components/hooks/useNow'
import { useIsOffline, useScope } from '../../../stores/useScope'
import { removeAddressRule } from './addressRules'
import { type AllowedAddress, useAllowedAddresses } from './allowedAddresses'

interface AllowedAddressReminderProps {
  /** Defaults to all vaults of the account. */
  vaultName?: string
}

/** Lists the rules that "Allow my IP" added, and removes one in a tap. Renders nothing when there are none. */
export function AllowedAddressReminder({ vaultName }: AllowedAddressReminderProps): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  const isOffline = useIsOffline()
  const showToast = useToast()
  const now = useNow()
  const entries = useAllowedAddresses().filter(({ vault }) => vaultName === undefined || vault.name === vaultName)
  const [lastEntry, setLastEntry] = useState<AllowedAddress | null>(null)

  const removal = useAction(async (entry: AllowedAddress) => {
    const { address } = entry
    const { name } = entry.vault
    setLastEntry(entry)
    await removeAddressRule(scope, entry)
    showToast({ message: t`Removed ${address} from ${name}` })
  })

  function renderEntry(entry: AllowedAddress): ReactNode {
    const { address } = entry
    const { name } = entry.vault
    const age = formatAge(entry.addedAt, now)
    const label = removal.isPending && entry === lastEntry ? t`Removing…` : t`Remove rule`
    return (
      <MessageBox
        key={`${name} ${address}`}
        icon={DoorOpenIcon}
        title={t`${name} still allows ${address}`}
        message={t`You added this rule ${age}. Remove it when you've finished.`}
        action={isOffline ? undefined : { label, onPress: () => removal.run(entry) }}
      />
    )
  }

  if (entries.length === 0) return null
  return (
    <YStack gap="2">
      {entries.map(renderEntry)}
      <ActionNotice action={removal} />
    </YStack>
  )
}

import type { Account } from '@keystow/core'
import { Badge, Button, IconButton, ListRow, RowGroup, Section, useConfirm, useToast, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical'
import PlusIcon from 'lucide-react-native/icons/plus'
import TrashIcon from 'lucide-react-native/icons/trash-2'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ActionNotice } from '../../components/errors/ErrorViews'
import { getEnvironmentLabel } from '../../components/format/labels'
import { useAction } from '../../components/hooks/useAction'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { getAccountManager, getAccountRegistry } from '../../stores/accountManager'
import { DEMO_ACCOUNT_ID } from '../../stores/accountScope'
import { useScope } from '../../stores/useScope'
import { Avatar } from './components/Avatar'

function AccountSummary({ account, isActive }: { account: Account; isActive: boolean }): ReactNode {
  const { t } = useLingui()
  return (
    <XStack gap="1" pt="1" flexWrap="wrap">
      {isActive && <Badge tone="accent" label={t`Active`} />}
      <Badge label={getEnvironmentLabel(account.environment)} />
      {account.status === 'signedIn' ? (
        <Badge tone="success" label={t`Signed in`} />
      ) : (
        <Badge tone="warning" label={t`Sign-in needed`} />
      )}
    </XStack>
  )
}

export function AccountsScreen(): ReactNode {
  const { t } = useLingui()
  const services = useServices()
  const confirm = useConfirm()
  const showToast = useToast()
  const accountManager = getAccountManager(services)
  const accounts = useStore(getAccountRegistry(services).store, (registry) => registry.accounts)
  const activeId = useScope().account.id
  const removal = useAction(accountManager.removeAccount)

  /** The screens behind this one belong to the previous account, so they close first, and this one with them. */
  function openAccount(activate: () => Promise<void>): Promise<void> {
    router.dismissTo('/')
    return activate().catch(() => showToast({ message: t`Couldn't switch accounts. Try again.`, isError: true }))
  }

  async function removeAccount({ id, username }: Account): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Remove ${username}?`,
      message: t`Its sign-in, saved vault data, favourites and chat are erased from this device. Nothing changes in Azure.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    })
    if (isConfirmed) await removal.run(id)
  }

  function renderAccount(account: Account): ReactNode {
    const { id, displayName, username } = account
    return (
      <ListRow
        key={id}
        leading={<Avatar name={displayName} size={40} />}
        title={displayName}
        subtitle={username}
        action={
          <IconButton
            variant="plain"
            color="danger"
            icon={TrashIcon}
            label={t`Remove ${username}`}
            onPress={() => removeAccount(account)}
          />
        }
        onPress={id === activeId ? undefined : () => openAccount(() => accountManager.switchAccount(id))}
      >
        <AccountSummary account={account} isActive={id === activeId} />
      </ListRow>
    )
  }

  function getSubtitle(): string {
    if (accounts.length === 0) return t`Add an account to see your own vaults.`
    const canSwitch = accounts.some(({ id }) => id !== activeId)
    return canSwitch ? t`Tap an account to switch to it.` : t`Add more, from any organisation or cloud.`
  }

  const isDemo = activeId === DEMO_ACCOUNT_ID
  return (
    <Screen
      title={t`Accounts`}
      subtitle={getSubtitle()}
      isBackHiddenWhenWide
      accessory={<ActionNotice action={removal} />}
      footer={<Button icon={PlusIcon} label={t`Add account`} onPress={() => router.navigate('/sign-in')} />}
    >
      {accounts.length > 0 && <RowGroup>{accounts.map(renderAccount)}</RowGroup>}
      <Section title={t`Try it out`}>
        <RowGroup>
          <ListRow
            icon={FlaskConicalIcon}
            tone="key"
            title={t`Demo mode`}
            subtitle={t`Sample data, without an account`}
            status={isDemo && <Badge tone="accent" label={t`Active`} />}
            onPress={isDemo ? undefined : () => openAccount(accountManager.startDemo)}
          />
        </RowGroup>
      </Section>
    </Screen>
  )
}

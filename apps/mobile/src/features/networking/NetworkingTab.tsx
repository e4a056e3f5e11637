import type { Vault } from '@keystow/core'
import { StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import NetworkIcon from 'lucide-react-native/icons/network'
import type { ReactNode } from 'react'

export function NetworkingTab({ vault }: { vault: Vault }): ReactNode {
  const { t } = useLingui()
  const titles = {
    all: t`Open to all networks`,
    selected: t`Open to listed networks`,
    private: t`Private network only`,
  }
  return <StateView icon={NetworkIcon} title={titles[vault.networkAccess]} />
}

import type { ReactNode } from 'react'
import { AccountsScreen } from '../../../features/accounts/AccountsScreen'

export default function AccountsRoute(): ReactNode {
  return <AccountsScreen />
}

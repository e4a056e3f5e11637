import type { ReactNode } from 'react'
import { NewVaultScreen } from '../../features/vault-wizard/NewVaultScreen'

export default function NewVaultRoute(): ReactNode {
  return <NewVaultScreen />
}

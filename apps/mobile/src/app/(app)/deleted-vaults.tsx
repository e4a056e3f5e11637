import type { ReactNode } from 'react'
import { DeletedVaultsScreen } from '../../features/deleted/DeletedVaultsScreen'

export default function DeletedVaultsRoute(): ReactNode {
  return <DeletedVaultsScreen />
}

import type { ReactNode } from 'react'
import { ExpiryScreen } from '../../../features/expiry/ExpiryScreen'

export default function ExpiryRoute(): ReactNode {
  return <ExpiryScreen />
}

import type { ReactNode } from 'react'
import { WelcomeScreen } from '../features/accounts/WelcomeScreen'

export default function WelcomeRoute(): ReactNode {
  return <WelcomeScreen />
}

import type { ReactNode } from 'react'
import { SignInScreen } from '../features/accounts/SignInScreen'

export default function SignInRoute(): ReactNode {
  return <SignInScreen />
}

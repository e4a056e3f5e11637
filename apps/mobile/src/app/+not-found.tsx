import type { ReactNode } from 'react'
import { UnknownLinkScreen } from '../components/navigation/UnknownLinkScreen'

export default function NotFoundRoute(): ReactNode {
  return <UnknownLinkScreen />
}

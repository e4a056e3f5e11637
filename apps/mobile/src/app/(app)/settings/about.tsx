import type { ReactNode } from 'react'
import { AboutScreen } from '../../../features/settings/AboutScreen'

export default function AboutRoute(): ReactNode {
  return <AboutScreen />
}

import type { ReactNode } from 'react'
import { SearchScreen } from '../../../features/search/SearchScreen'

export default function SearchRoute(): ReactNode {
  return <SearchScreen />
}

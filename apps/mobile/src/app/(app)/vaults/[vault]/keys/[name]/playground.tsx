import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../../../components/navigation/ItemRoute'
import { PlaygroundScreen } from '../../../../../../features/keys/PlaygroundScreen'

export default function PlaygroundRoute(): ReactNode {
  return <ItemRoute kind="key" screen={PlaygroundScreen} />
}

import { ITEM_KINDS } from '@keystow/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ItemRoute } from '../../../../components/navigation/ItemRoute'
import { UnknownLinkScreen } from '../../../../components/navigation/UnknownLinkScreen'
import { AttributesScreen } from '../../../../features/attributes/AttributesScreen'

export default function AttributesRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ kind?: string }>()
  const kind = ITEM_KINDS.find((candidate) => candidate === parameters.kind)
  return kind ? <ItemRoute kind={kind} screen={AttributesScreen} /> : <UnknownLinkScreen />
}

import { compareValues, findPartSeparator, readVersionPair, type VersionId } from '@keystow/core/compare'
import { useLingui } from '@lingui/react/macro'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { type Action, useAction } from '../../components/hooks/useAction'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { useScope } from '../../stores/useScope'
import { useAuthenticate, useRevealedValue } from '../security'
import type { Comparison } from './components/ComparisonView'

interface ComparisonState {
  /** Null until it has loaded, and once it has been hidden. */
  comparison: Comparison | null
  /** Set when the last load found a disabled version. */
  obstacle: { disabledVersionId: VersionId } | null
  /** Authenticates once for both values. */
  load: Action<[]>
  hide(): void
}

/** Loads the comparison when the screen first has the focus. */
export function useComparison({ vault, item }: ItemScreenProps, versionIds: [VersionId, VersionId]): ComparisonState {
  const { t } = useLingui()
  const { api } = useScope()
  const authenticate = useAuthenticate()
  const isFocused = useIsFocused()
  const hasStartedRef = useRef(false)
  const [comparison, setComparison] = useRevealedValue<Comparison>()
  const [obstacle, setObstacle] = useState<ComparisonState['obstacle']>(null)
  const { name } = item

  const load = useAction(async () => {
    setObstacle(null)
    if (!(await authenticate(t`Compare versions of ${name}`))) return
    const result = await readVersionPair(api, vault, name, versionIds)
    if ('disabledVersionId' in result) return setObstacle(result)
    const separator = findPartSeparator(result)
    const values = compareValues(result.older.value, result.newer.value, separator)
    setComparison({ ...result, ...values, hasParts: separator !== undefined })
  })
  const startLoad = useEffectEvent(load.run)

  useEffect(() => {
    if (!isFocused || hasStartedRef.current) return
    hasStartedRef.current = true
    void startLoad()
  }, [isFocused])

  return { comparison, obstacle, load, hide: () => setComparison(null) }
}

import { useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'
import { goBack } from './navigation'

/**
 * Asks before the screen closes while `hasChanges` is true.
 * Returns a function that leaves without asking, by default to the previous screen; call it after a successful save.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const { t } = useLingui()
  const confirm = useConfirm()
  const [exit, setExit] = useState<{ navigate(): void } | null>(null)

  usePreventRemove(hasChanges && !exit, async ({ repeat }) => {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      message: t`What you entered on this screen hasn't been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    })
    if (isConfirmed) setExit({ navigate: repeat })
  })

  // The navigation waits for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate()
  }, [exit])

  return (navigate = goBack) => setExit({ navigate })
}

import { useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { usePreventRemove } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { goBack, registerDiscardPrompt } from './navigation'

/**
 * Asks before the screen closes while `hasChanges` is true.
 * Returns a function that leaves without asking, by default to the previous screen; call it after a successful save.
 */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const { t } = useLingui()
  const confirm = useConfirm()
  const [exit, setExit] = useState<{ navigate(): void } | null>(null)
  const isGuarding = hasChanges && !exit

  async function promptDiscard(navigate: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      message: t`What you entered on this screen hasn't been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
    })
    if (isConfirmed) setExit({ navigate })
  }

  usePreventRemove(isGuarding, ({ repeat }) => promptDiscard(repeat))
  const handleReplacement = useEffectEvent(promptDiscard)
  useEffect(
    () => (isGuarding ? registerDiscardPrompt((navigate) => handleReplacement(navigate)) : undefined),
    [isGuarding]
  )

  // The navigation waits for the render that lifts the guard.
  useEffect(() => {
    exit?.navigate()
  }, [exit])

  return (navigate = goBack) => setExit({ navigate })
}

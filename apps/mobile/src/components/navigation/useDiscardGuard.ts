import { type ConfirmationOptions, useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useIsFocused, usePreventRemove } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { goBack, registerDiscardPrompt } from './navigation'

/**
 * Asks before the screen closes while `hasChanges` is true. `texts` replace those of the default prompt.
 * Returns a function that leaves without asking, by default to the previous screen; call it after a successful save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  texts?: Partial<ConfirmationOptions>
): (navigate?: () => void) => void {
  const { t } = useLingui()
  const confirm = useConfirm()
  const isFocused = useIsFocused()
  const [exit, setExit] = useState<{ navigate(): void; needsFocus: boolean } | null>(null)
  const isGuarding = hasChanges && !exit

  async function promptDiscard(navigate: () => void): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Discard your changes?`,
      message: t`What you entered on this screen hasn't been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
      ...texts,
    })
    if (isConfirmed) setExit({ navigate, needsFocus: false })
  }

  usePreventRemove(isGuarding, ({ repeat }) => promptDiscard(repeat))
  const handleReplacement = useEffectEvent(promptDiscard)
  useEffect(
    () => (isGuarding ? registerDiscardPrompt((navigate) => handleReplacement(navigate)) : undefined),
    [isGuarding]
  )

  // The navigation waits for the render that lifts the guard. After a save it also waits until no screen covers this one.
  const dueExit = exit?.needsFocus ? null : exit
  if (exit?.needsFocus && isFocused) setExit({ ...exit, needsFocus: false })
  useEffect(() => {
    dueExit?.navigate()
  }, [dueExit])

  return (navigate = goBack) => setExit({ navigate, needsFocus: true })
}

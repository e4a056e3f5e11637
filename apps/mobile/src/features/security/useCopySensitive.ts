import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useServices } from '../../services/Services'
import { useSettings } from '../../stores/settings'

/** Returns a function that copies a value and has it cleared on time. Call it only after `useAuthenticate` has passed. */
export function useCopySensitive(): (value: string) => Promise<void> {
  const { t } = useLingui()
  const { clipboard } = useServices()
  const { clipboardSeconds } = useSettings()
  const showToast = useToast()

  return async (value) => {
    await clipboard.setSensitiveText(value, clipboardSeconds * 1000)
    showToast({ message: t`Copied. Clears in ${clipboardSeconds} s` })
  }
}

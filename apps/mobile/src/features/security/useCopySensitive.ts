import { useServices } from '../../services/Services'
import { useSettings } from '../../stores/settings'

/**
 * Returns a function that copies a value and has it cleared on time. `ClipboardCountdown` confirms the copy.
 * Call it only after `useAuthenticate` has passed.
 */
export function useCopySensitive(): (value: string) => Promise<void> {
  const { clipboard } = useServices()
  const { clipboardSeconds } = useSettings()
  return (value) => clipboard.setSensitiveText(value, clipboardSeconds * 1000)
}

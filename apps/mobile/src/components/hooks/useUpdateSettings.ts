import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useServices } from '../../services/Services'
import { getSettingsStore, type Settings } from '../../stores/settings'

/** Returns a function that saves `changes` and reports a failure in a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { t } = useLingui()
  const showToast = useToast()
  const settingsStore = getSettingsStore(useServices())
  return (changes) =>
    settingsStore
      .update((settings) => ({ ...settings, ...changes }))
      .catch(() => showToast({ message: t`Couldn't save the setting`, isError: true }))
}

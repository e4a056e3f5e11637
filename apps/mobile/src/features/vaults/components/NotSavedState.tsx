import { StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'

/** Stands in for a list that was never read, while the device is offline. */
export function NotSavedState(): ReactNode {
  const { t } = useLingui()
  return (
    <StateView
      icon={WifiOffIcon}
      tone="warning"
      title={t`Not saved on this device`}
      message={t`Keystow will try to read this list when you're back online.`}
    />
  )
}

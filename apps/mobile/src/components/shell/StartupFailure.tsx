import { Page, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import DatabaseIcon from 'lucide-react-native/icons/database'
import type { ReactNode } from 'react'

export function StartupFailure(): ReactNode {
  const { t } = useLingui()
  return (
    <Page>
      <StateView
        icon={DatabaseIcon}
        tone="danger"
        title={t`Keystow can't read its storage`}
        message={t`Check that this device has free space, then close Keystow and open it again.`}
      />
    </Page>
  )
}

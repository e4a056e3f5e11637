import { Button, Page, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import UnlinkIcon from 'lucide-react-native/icons/unlink'
import type { ReactNode } from 'react'

export function UnknownLinkScreen(): ReactNode {
  const { t } = useLingui()
  return (
    <Page>
      <StateView
        icon={UnlinkIcon}
        title={t`This link leads nowhere`}
        message={t`Keystow has no screen at this address.`}
      >
        <Button label={t`Go to the start`} onPress={() => router.replace('/')} />
      </StateView>
    </Page>
  )
}

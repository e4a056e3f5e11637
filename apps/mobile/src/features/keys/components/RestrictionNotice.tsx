import type { UsageRestriction } from '@keystow/core/keys'
import { MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'

export function RestrictionNotice({ restriction }: { restriction: UsageRestriction }): ReactNode {
  const { t } = useLingui()
  const title = {
    disabled: t`This version is disabled`,
    expired: t`This version has expired`,
    notYetActive: t`This version isn't active yet`,
  }[restriction]
  const message =
    restriction === 'disabled' ? t`Enable it or choose another version.` : t`It can only decrypt, unwrap and verify.`
  return <MessageBox isAlert tone="warning" title={title} message={message} />
}

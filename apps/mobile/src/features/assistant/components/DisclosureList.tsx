import { ListRow, RowGroup } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import EyeOffIcon from 'lucide-react-native/icons/eye-off'
import SendIcon from 'lucide-react-native/icons/send'
import type { ReactNode } from 'react'

/** What a hosted model or a local server receives. */
export function DisclosureList(): ReactNode {
  const { t } = useLingui()
  return (
    <RowGroup>
      <ListRow
        icon={SendIcon}
        title={t`Leaves this device`}
        subtitle={t`Your question, your last two exchanges with that server, and the relevant counts, names, dates, flags, tags and address ranges.`}
      />
      <ListRow
        icon={EyeOffIcon}
        tone="success"
        title={t`Never sent to a model`}
        subtitle={t`Secret values, private keys and your Azure sign-in, unless you type them into a question.`}
      />
    </RowGroup>
  )
}

import { IconButton } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useCopyText } from '../../../components/hooks/useCopyText'

export function CopyButton({ text }: { text: string }): ReactNode {
  const { t } = useLingui()
  const copyText = useCopyText()
  return (
    <IconButton
      variant="plain"
      color="secondary"
      icon={CopyIcon}
      label={t`Copy ${text}`}
      onPress={() => copyText(text)}
    />
  )
}

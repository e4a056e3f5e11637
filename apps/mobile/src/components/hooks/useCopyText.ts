import { useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useServices } from '../../services/Services'

/** Copies text that is not secret, such as a URI. A secret value goes through `features/security`. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useLingui()
  const { clipboard } = useServices()
  const showToast = useToast()
  return (text) =>
    clipboard.setText(text).then(
      () => showToast({ message: t`Copied` }),
      () => showToast({ message: t`Couldn't copy to the clipboard`, isError: true })
    )
}

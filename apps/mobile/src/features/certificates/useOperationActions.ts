import { prepareCancellation } from '@keystow/core/certificates'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { useScope } from '../../stores/useScope'

/** Cancels or deletes the certificate's pending operation, each after a confirmation. */
export function useOperationActions(
  { vault, item: { name } }: ItemScreenProps,
  onChanged: () => Promise<void>
): Record<'cancellation' | 'deletion', Action<[]>> {
  const { t } = useLingui()
  const { api } = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const writeOnce = useWriteOnce()

  const cancellation = useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Cancel the request for ${name}?`,
      message: t`Azure asks to stop it. An issuer that has already started may still issue the certificate.`,
      confirmLabel: t`Cancel request`,
      cancelLabel: t`Keep it`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await writeOnce(name, prepareCancellation(api, vault, name))
    await onChanged()
  })

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Delete the request for ${name}?`,
      message: t`A certificate that an authority signs for this request can no longer be merged. Issued versions stay.`,
      confirmLabel: t`Delete request`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await api.certificates.deleteOperation(vault, name)
    showToast({ message: t`Deleted the request` })
    await onChanged()
  })

  return { cancellation, deletion }
}

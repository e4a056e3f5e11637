import { MANUAL_ISSUER, prepareRenewal } from '@keystow/core/certificates'
import { useConfirm } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type Action, useAction } from '../../components/hooks/useAction'
import { useWriteOnce } from '../../components/hooks/useWriteOnce'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { useScope } from '../../stores/useScope'
import { formatMonths, getIssuerLabel } from './labels'
import type { CertificateDetails } from './useCertificate'

/** Confirms, and requests a new version with the current policy. */
export function useRenewal({ vault, item }: ItemScreenProps, onRequested: () => unknown): Action<[CertificateDetails]> {
  const { t } = useLingui()
  const { api } = useScope()
  const confirm = useConfirm()
  const writeOnce = useWriteOnce()
  const { name } = item

  return useAction(async ({ x509, settings, operation }: CertificateDetails) => {
    const issuer = getIssuerLabel(settings.issuerName)
    const validity = formatMonths(settings.validityMonths)
    const isConfirmed = await confirm({
      title: x509 ? t`Renew ${name}?` : t`Request ${name} again?`,
      message:
        settings.issuerName === MANUAL_ISSUER
          ? t`Azure makes a signing request for you to take to your authority. Nothing changes for apps until you merge the reply.`
          : t`Azure requests a new version with the current policy (${issuer}, ${validity}). Apps get it as soon as it is issued.`,
      confirmLabel: x509 ? t`Renew` : t`Request`,
    })
    if (!isConfirmed) return
    const previousRequestId = operation?.requestId
    await writeOnce({ previousRequestId }, prepareRenewal(api, vault, item, previousRequestId))
    await onRequested()
  })
}

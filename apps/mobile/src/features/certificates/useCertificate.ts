import { getItemKey } from '@keystow/core'
import {
  type CertificateOperation,
  decodeCertificate,
  type PolicySettings,
  readPolicySettings,
  type X509Certificate,
} from '@keystow/core/certificates'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useReloadingRequest } from '../../components/hooks/useReloadingRequest'
import type { Request } from '../../components/hooks/useRequest'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { recordCurrentVersion } from '../../stores/currentVersions'
import { useScope } from '../../stores/useScope'
import { isAwaitingReply } from './labels'

const POLL_INTERVAL_MS = 2000

export interface CertificateDetails {
  /** Null until the certificate is issued. */
  x509: X509Certificate | null
  settings: PolicySettings
  operation: CertificateOperation | null
}

/** Loads the current version and the latest request, and polls while Azure or an issuer works on that request. */
export function useCertificate({ vault, item }: ItemScreenProps): Request<CertificateDetails> {
  const scope = useScope()
  const isFocused = useIsFocused()
  const { name } = item

  const request = useReloadingRequest(getItemKey(item), async (signal) => {
    // In this order, a completed operation never comes with the version before it.
    const operation = await scope.api.certificates.findOperation(vault, name, { signal })
    const { metadata, encodedCertificate, policy } = await scope.api.certificates.get(vault, { name }, { signal })
    recordCurrentVersion(scope, metadata)
    const x509 = encodedCertificate ? decodeCertificate(encodedCertificate) : null
    return { x509, settings: readPolicySettings(policy ?? {}), operation }
  })

  const operation = request.data?.operation
  const isIssuerWorking = operation?.status === 'inProgress' && !isAwaitingReply(operation)
  const shouldPoll = isIssuerWorking && isFocused && !request.isLoading && !request.error
  const reload = useEffectEvent(request.reload)
  useEffect(() => {
    if (!shouldPoll || !operation) return
    const timer = setTimeout(() => reload(), POLL_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [shouldPoll, operation])

  return request
}

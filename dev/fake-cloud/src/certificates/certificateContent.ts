import type { Tags } from '@keystow/core'
import type { KeyContent } from '../keys/keyContent'

/** In Azure's wire format, with Azure's defaults filled in. */
export interface FakePolicy {
  key_props: { exportable: boolean; kty: string; key_size?: number; crv?: string; reuse_key: boolean }
  secret_props: { contentType: string }
  x509_props: {
    subject: string
    sans?: { dns_names?: string[]; emails?: string[]; upns?: string[] }
    ekus: string[]
    key_usage: string[]
    validity_months: number
    basic_constraints: { ca: boolean }
  }
  lifetime_actions: {
    trigger: { lifetime_percentage?: number; days_before_expiry?: number }
    action: { action_type: string }
  }[]
  issuer: { name: string; cty?: string; cert_transparency?: boolean }
}

export interface FakeOperation {
  requestId: string
  status: 'inProgress' | 'completed' | 'cancelled' | 'failed'
  isCancellationRequested: boolean
  failureReason?: string
  /** When the issuer answers, or a requested cancellation takes effect, in epoch milliseconds. */
  dueAt: number
  /** The policy at the time of the request. */
  policy: FakePolicy
  key: KeyContent
  tags?: Tags
  enabled: boolean
  /** Base64 DER. Unset until first use, so that seeding is synchronous. */
  signingRequest?: string
}

/** The current version's `policy` and `operation` are those of the whole certificate. */
export interface CertificateContent {
  policy: FakePolicy
  operation?: FakeOperation
  /** Unset until the version is issued. A sample version has a provisional one until its first read. */
  x5t?: string
  /** Base64 DER. A sample version gets it on its first read, so that seeding and listing generate no key. */
  cer?: string
}

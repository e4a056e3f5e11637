import { z } from 'zod'
import { itemBodySchema } from '../api/itemSchemas'

const textListSchema = z.array(z.string()).nullish()

/**
 * A policy stays in Azure's wire format, and its groups keep unknown fields, so that an edit can send back what the
 * app does not show. The read-only `id`, `attributes` and `basic_constraints` are dropped.
 */
export const policySchema = z.object({
  key_props: z
    .looseObject({
      exportable: z.boolean().nullish(),
      kty: z.string().nullish(),
      key_size: z.number().nullish(),
      crv: z.string().nullish(),
      reuse_key: z.boolean().nullish(),
    })
    .nullish(),
  secret_props: z.looseObject({ contentType: z.string().nullish() }).nullish(),
  x509_props: z
    .looseObject({
      subject: z.string().nullish(),
      sans: z.looseObject({ dns_names: textListSchema, emails: textListSchema }).nullish(),
      key_usage: textListSchema,
      validity_months: z.number().nullish(),
      basic_constraints: z
        .unknown()
        .transform(() => undefined)
        .optional(),
    })
    .nullish(),
  lifetime_actions: z
    .array(
      z.object({
        trigger: z.object({ lifetime_percentage: z.number().nullish(), days_before_expiry: z.number().nullish() }),
        action: z.object({ action_type: z.string() }),
      })
    )
    .nullish(),
  issuer: z.looseObject({ name: z.string().nullish() }).nullish(),
})

export type CertificatePolicy = z.infer<typeof policySchema>

export const CONTENT_TYPES = { pfx: 'application/x-pkcs12', pem: 'application/x-pem-file' } as const

export type KeyFileFormat = keyof typeof CONTENT_TYPES

export const certificateBodySchema = itemBodySchema.extend({
  cer: z.string().nullish(),
  policy: policySchema.nullish(),
})

const OPERATION_STATUSES = ['inProgress', 'completed', 'cancelled', 'failed'] as const

export interface CertificateOperation {
  requestId: string
  /** A status that Azure adds later counts as `inProgress`. */
  status: (typeof OPERATION_STATUSES)[number]
  issuerName: string
  /** Base64 DER. */
  signingRequest: string | null
  isCancellationRequested: boolean
  failureReason: string | null
}

export const operationSchema: z.ZodType<CertificateOperation> = z
  .object({
    request_id: z.string(),
    status: z.string(),
    status_details: z.string().nullish(),
    issuer: z.object({ name: z.string() }),
    csr: z.string().nullish(),
    cancellation_requested: z.boolean().nullish(),
    error: z.object({ message: z.string().nullish() }).nullish(),
  })
  .transform((body) => {
    const status = OPERATION_STATUSES.find((name) => name.toLowerCase() === body.status.toLowerCase()) ?? 'inProgress'
    return {
      requestId: body.request_id,
      status,
      issuerName: body.issuer.name,
      signingRequest: body.csr ?? null,
      isCancellationRequested: body.cancellation_requested ?? false,
      failureReason: status === 'failed' ? body.error?.message || body.status_details || null : null,
    }
  })

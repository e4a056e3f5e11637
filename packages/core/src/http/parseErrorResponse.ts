import { z } from 'zod'
import type { HttpResponse } from './transport'
import { VaultError, type VaultErrorKind } from './VaultError'

const errorSchema = z.object({
  code: z.string().nullish(),
  message: z.string().nullish(),
  innererror: z.object({ code: z.string().nullish() }).nullish(),
  additionalInfo: z
    .array(
      z.object({
        info: z.object({
          policyAssignmentDisplayName: z.string().nullish(),
          policyAssignmentName: z.string().nullish(),
        }),
      })
    )
    .nullish()
    .catch(null),
})

// Private DNS sometimes omits the `error` wrapper.
const errorBodySchema = z
  .union([z.object({ error: errorSchema }).transform(({ error }) => error), errorSchema])
  .catch({})

const KINDS_BY_CODE = new Map<string, VaultErrorKind>([
  ['ForbiddenByFirewall', 'firewall'],
  ['ForbiddenByConnection', 'privateOnly'],
  ['SecretDisabled', 'disabled'],
  ['KeyDisabled', 'disabled'],
  ['SecretManagedByKeyVault', 'managed'],
  ['KeyManagedByKeyVault', 'managed'],
  ['RequestDisallowedByPolicy', 'policyDenied'],
  ['ObjectIsDeletedButRecoverable', 'deletedNameConflict'],
  ['ObjectIsBeingDeleted', 'operationInProgress'],
  ['ObjectIsBeingRecovered', 'operationInProgress'],
])

const KINDS_BY_STATUS: Record<number, VaultErrorKind> = {
  403: 'forbidden',
  404: 'notFound',
  408: 'timeout',
  409: 'conflict',
  412: 'preconditionFailed',
  429: 'throttled',
}

/** The messages of the other kinds hold caller ids and add nothing to the kind. */
const KINDS_WITH_REASON: readonly VaultErrorKind[] = ['badRequest', 'conflict', 'operationFailed']

function getKindForStatus(status: number): VaultErrorKind {
  if (status >= 500) return 'server'
  if (status >= 400) return KINDS_BY_STATUS[status] ?? 'badRequest'
  return 'invalidResponse'
}

/** `defaultKind` applies when the error code has no kind of its own. */
export function parseErrorResponse(
  { status, body }: Pick<HttpResponse, 'status' | 'body'>,
  defaultKind: VaultErrorKind = getKindForStatus(status)
): VaultError {
  const error = errorBodySchema.parse(body)
  const code = error.innererror?.code ?? error.code ?? undefined
  const kind = KINDS_BY_CODE.get(code ?? '') ?? defaultKind
  const policy = error.additionalInfo?.[0]?.info
  return new VaultError(kind, {
    status,
    code,
    reason: KINDS_WITH_REASON.includes(kind) ? error.message?.split(/\r?\n/)[0] : undefined,
    clientAddress: error.message?.match(/Client address: ([0-9a-f.:]+)/i)?.[1],
    policyName: policy?.policyAssignmentDisplayName ?? policy?.policyAssignmentName ?? undefined,
  })
}

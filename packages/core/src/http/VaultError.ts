import type { Audience } from '../model/cloud'

export type VaultErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'signInRequired'
  | 'consentRequired'
  | 'signInBlocked'
  | 'invalidRegistration'
  | 'wrongAccount'
  | 'forbidden'
  | 'firewall'
  | 'privateOnly'
  | 'disabled'
  | 'managed'
  | 'policyDenied'
  | 'notFound'
  | 'alreadyExists'
  | 'deletedNameConflict'
  | 'operationInProgress'
  | 'conflict'
  | 'preconditionFailed'
  | 'throttled'
  | 'badRequest'
  | 'operationFailed'
  | 'server'
  | 'invalidResponse'
  | 'untrustedUrl'
  | 'unexpected'

/** The parameters of the interactive sign-in that resolves an error. */
export interface SignInChallenge {
  tenantId: string
  audience: Audience
  /** The JSON `claims` parameter of a Conditional Access challenge. */
  claims?: string
}

export interface VaultErrorDetails {
  status?: number
  /** Azure's error code; the inner one when the response has two. */
  code?: string
  /** The first line of Azure's message, for kinds whose cause only Azure knows. */
  reason?: string
  /** `firewall`: the address that Azure saw. */
  clientAddress?: string
  /** `policyDenied`: the display name of the Azure Policy assignment. */
  policyName?: string
  challenge?: SignInChallenge
  /** True when a write was sent and Azure may or may not have applied it. */
  isOutcomeUnknown?: boolean
}

/** The only error type that `VaultApi` throws. It holds no request or response body, so it cannot leak a value. */
export class VaultError extends Error {
  override readonly name = 'VaultError'
  readonly kind: VaultErrorKind
  readonly details: VaultErrorDetails

  constructor(kind: VaultErrorKind, details: VaultErrorDetails = {}) {
    super([`Azure request failed: ${kind}`, details.status, details.code].filter(Boolean).join(', '))
    this.kind = kind
    this.details = details
  }
}

export function isVaultError(error: unknown, ...kinds: VaultErrorKind[]): error is VaultError {
  return error instanceof VaultError && (kinds.length === 0 || kinds.includes(error.kind))
}

/** Drops the message of any other error, because it may quote the data that was being processed. */
export function toVaultError(error: unknown): VaultError {
  if (error instanceof VaultError) return error
  return new VaultError('unexpected', { code: error instanceof Error ? error.name : undefined })
}

/** Resolves to null when `promise` rejects with `notFound`. */
export async function catchNotFound<T>(promise: Promise<T>): Promise<T | null> {
  try {
    return await promise
  } catch (error) {
    if (isVaultError(error, 'notFound')) return null
    throw error
  }
}

/** Resolves to `fallback` when `promise` rejects with `forbidden`. */
export async function catchForbidden<T, Fallback>(promise: Promise<T>, fallback: Fallback): Promise<T | Fallback> {
  try {
    return await promise
  } catch (error) {
    if (isVaultError(error, 'forbidden')) return fallback
    throw error
  }
}

/** For a read that fails after Azure has accepted a write: the write continues although its state is unknown. */
export function rethrowAsUnconfirmed(error: unknown): never {
  throw isVaultError(error) ? new VaultError(error.kind, { ...error.details, isOutcomeUnknown: true }) : error
}

import { isSameName, memoizeByOwner, type Tags } from '@keystow/core'
import { SELF_ISSUER } from '@keystow/core/certificates'
import { encodeBase64 } from '@keystow/core/certificates/formats'
import type { VaultRouteContext } from '../http/routing'
import { getItemId, type VaultContext } from '../items/itemBodies'
import { getCurrentVersion, getUnixTime } from '../state/item'
import { addVersion, findItem, getLiveItem } from '../state/itemStore'
import type { FakeOperation, FakePolicy } from './certificateContent'
import {
  type EncodedChain,
  type FakeCertificate,
  findLinkedVersion,
  issueChain,
  materializeVersion,
  storeChain,
} from './certificateStore'
import { getIssuers } from './issuerRoutes'
import { getPrivateKey } from './keyConversion'
import { createPolicyKey, isManualIssuer } from './policies'
import { createSigningRequest } from './signing'

/** Azure backdates a certificate by this much. */
const CLOCK_SKEW_SECONDS = 600

function getValidity({ x509_props }: FakePolicy): { nbf: number; exp: number } {
  const expiry = new Date(getUnixTime() * 1000)
  expiry.setUTCMonth(expiry.getUTCMonth() + x509_props.validity_months)
  return { nbf: getUnixTime() - CLOCK_SKEW_SECONDS, exp: expiry.getTime() / 1000 }
}

interface OperationRequest {
  name: string
  policy: FakePolicy
  tags?: Tags
  enabled?: boolean
}

/** A first request adds a disabled version without a certificate. During a renewal, the issued version stays current. */
export function startOperation(
  context: VaultContext,
  { name, policy, tags, enabled = true }: OperationRequest
): FakeOperation {
  const { state, vault } = context
  const existingItem = findItem(vault, 'certificate', name)
  const attributes = { enabled: false, ...getValidity(policy) }
  const item =
    existingItem?.status === 'live'
      ? existingItem
      : addVersion(state, vault, 'certificate', name, { content: { policy }, tags, attributes }).item
  const version = getCurrentVersion(item)

  const newKey = createPolicyKey(policy)
  const currentKey = findLinkedVersion(context, 'key', item, version)?.content
  const isSameKind =
    currentKey?.kty === newKey.kty && currentKey.keySize === newKey.keySize && currentKey.curve === newKey.curve
  const operation: FakeOperation = {
    requestId: state.crypto.randomUUID().replaceAll('-', ''),
    status: 'inProgress',
    isCancellationRequested: false,
    dueAt: Date.now() + state.transitionMs,
    key: policy.key_props.reuse_key && isSameKind ? currentKey : newKey,
    policy,
    tags,
    enabled,
  }
  Object.assign(version.content, { policy, operation })
  return operation
}

export async function completeOperation(
  context: VaultContext,
  item: FakeCertificate,
  operation: FakeOperation,
  chain: EncodedChain
): Promise<void> {
  const { policy, key, tags, enabled } = operation
  const latestPolicy = getCurrentVersion(item).content.policy
  await storeChain(context, { name: item.name, policy, operation, key, tags, attributes: { enabled } }, chain)
  getCurrentVersion(item).content.policy = latestPolicy
  operation.status = 'completed'
}

async function askIssuer(context: VaultContext, item: FakeCertificate, operation: FakeOperation): Promise<void> {
  const { policy, key } = operation
  const issuerName = policy.issuer.name
  const issuer = getIssuers(context.vault).get(issuerName.toLowerCase())
  if (isSameName(issuerName, SELF_ISSUER) || (issuer && issuer.attributes?.enabled !== false)) {
    return completeOperation(context, item, operation, await issueChain(context, policy, key, getValidity(policy)))
  }
  operation.status = 'failed'
  operation.failureReason = `The issuer ${issuerName} does not exist or is disabled.`
}

/** Concurrent requests share one result. */
const getIssuanceTask = memoizeByOwner((_operation: FakeOperation): { promise?: Promise<void> } => ({}))

/** The fake has no timers, so an operation that is due finishes when a request looks at it. */
export async function settleOperation(context: VaultContext, item: FakeCertificate): Promise<void> {
  const { operation } = getCurrentVersion(item).content
  if (item.status !== 'live' || operation?.status !== 'inProgress' || Date.now() < operation.dueAt) return
  if (operation.isCancellationRequested) {
    operation.status = 'cancelled'
  } else if (!isManualIssuer(operation.policy)) {
    const task = getIssuanceTask(operation)
    task.promise ??= askIssuer(context, item, operation)
    await task.promise
  }
}

/** Returns the live certificate that the path names, with its operation and current version up to date. */
export async function getSettledCertificate(context: VaultRouteContext): Promise<FakeCertificate> {
  const item = getLiveItem(context.vault, 'certificate', context.getParameter('name'))
  await settleOperation(context, item)
  await materializeVersion(context, item, getCurrentVersion(item))
  return item
}

export async function toOperationBody(
  context: VaultContext,
  item: FakeCertificate,
  operation: FakeOperation
): Promise<object> {
  const { state } = context
  const { status, policy, key, failureReason } = operation
  const signingRequest =
    operation.signingRequest ??
    encodeBase64(await createSigningRequest(state.crypto, policy.x509_props, await getPrivateKey(state, key)))
  operation.signingRequest = signingRequest
  const nextStep = isManualIssuer(policy)
    ? 'Please Perform Merge to complete the request.'
    : 'Certificate request is in progress.'
  return {
    id: `${getItemId(context, item)}/pending`,
    issuer: { name: policy.issuer.name },
    csr: signingRequest,
    cancellation_requested: operation.isCancellationRequested,
    status,
    status_details: status === 'inProgress' ? `Pending certificate created. ${nextStep}` : undefined,
    error: failureReason && { code: 'CertificateIssuerError', message: failureReason },
    target: status === 'completed' ? getItemId(context, item) : undefined,
    request_id: operation.requestId,
  }
}

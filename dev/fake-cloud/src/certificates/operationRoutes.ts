import type { Tags } from '@keystow/core'
import { catchFileProblem, decodeBase64, isSamePublicKey, parseCertificate } from '@keystow/core/certificates/formats'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import { getCurrentVersion } from '../state/item'
import { findItem, getLiveItem } from '../state/itemStore'
import type { FakeOperation } from './certificateContent'
import { certificateSerializer } from './certificateSerializer'
import { assertCanAddCertificate, type FakeCertificate } from './certificateStore'
import { getPrivateKey } from './keyConversion'
import { completeOperation, getSettledCertificate, startOperation, toOperationBody } from './operations'
import { assertValidPolicy, completePolicy, isManualIssuer, type PolicyInput } from './policies'

const PENDING_PATH = '/certificates/:name/pending'

interface CreateBody {
  policy?: PolicyInput
  tags?: Tags
  attributes?: { enabled?: boolean }
}

async function getOperation(context: VaultRouteContext): Promise<{ item: FakeCertificate; operation: FakeOperation }> {
  const item = await getSettledCertificate(context)
  const { operation } = getCurrentVersion(item).content
  if (!operation)
    throw new FakeHttpError(404, 'PendingCertificateNotFound', `Pending certificate not found: ${item.name}`)
  return { item, operation }
}

function assertInProgress({ status }: FakeOperation): void {
  if (status !== 'inProgress') throw new FakeHttpError(400, 'BadParameter', `The pending certificate is ${status}.`)
}

export const operationRoutes: VaultRoute[] = [
  defineVaultRoute<CreateBody>(
    'POST',
    '/certificates/:name/create',
    { kind: 'certificate', action: 'create' },
    async (context) => {
      const { vault, body } = context
      const name = context.getParameter('name')
      assertCanAddCertificate(context, name, body.tags)
      const existingItem =
        findItem(vault, 'certificate', name)?.status === 'live' ? await getSettledCertificate(context) : null
      const policy = completePolicy({
        ...(existingItem && getCurrentVersion(existingItem).content.policy),
        ...body.policy,
      })
      assertValidPolicy(policy, vault)
      const operation = startOperation(context, { name, policy, tags: body.tags, enabled: body.attributes?.enabled })
      return { status: 202, body: await toOperationBody(context, getLiveItem(vault, 'certificate', name), operation) }
    }
  ),

  defineVaultRoute('GET', PENDING_PATH, { kind: 'certificate', action: 'get' }, async (context) => {
    const { item, operation } = await getOperation(context)
    return { body: await toOperationBody(context, item, operation) }
  }),

  defineVaultRoute<{ cancellation_requested: boolean }>(
    'PATCH',
    PENDING_PATH,
    { kind: 'certificate', action: 'update' },
    async (context) => {
      const { item, operation } = await getOperation(context)
      assertInProgress(operation)
      operation.isCancellationRequested = context.body.cancellation_requested
      operation.dueAt = Date.now() + context.state.transitionMs
      return { body: await toOperationBody(context, item, operation) }
    }
  ),

  defineVaultRoute('DELETE', PENDING_PATH, { kind: 'certificate', action: 'update' }, async (context) => {
    const { item, operation } = await getOperation(context)
    getCurrentVersion(item).content.operation = undefined
    return { body: await toOperationBody(context, item, operation) }
  }),

  defineVaultRoute<{ x5c: string[] }>(
    'POST',
    `${PENDING_PATH}/merge`,
    { kind: 'certificate', action: 'create' },
    async (context) => {
      const { item, operation } = await getOperation(context)
      assertInProgress(operation)
      if (!isManualIssuer(operation.policy))
        throw new FakeHttpError(403, 'Forbidden', 'Merge requires the issuer Unknown.')

      const { value: [leaf, ...issuers] = [] } = await catchFileProblem(() =>
        context.body.x5c.map((encoded) => parseCertificate(decodeBase64(encoded)))
      )
      if (!leaf || !isSamePublicKey(await getPrivateKey(context.state, operation.key), leaf.publicKey)) {
        throw new FakeHttpError(
          400,
          'BadParameter',
          'Unable to parse X5c certificate chain and locate leaf certificate'
        )
      }
      await completeOperation(context, item, operation, [leaf.der, ...issuers.map(({ der }) => der)])
      return { status: 201, body: await certificateSerializer.toBundle(context, item, getCurrentVersion(item)) }
    }
  ),
]

import { defineVaultRoute, type VaultRoute } from '../http/routing'
import { createItemRoutes, updateVersion } from '../items/itemRoutes'
import { getCurrentVersion } from '../state/item'
import { getVersion } from '../state/itemStore'
import { certificateSerializer, toPolicyBody, toVersionBundle } from './certificateSerializer'
import { findLinkedVersion } from './certificateStore'
import { contactRoutes } from './contactRoutes'
import { importRoute } from './importRoute'
import { issuerRoutes } from './issuerRoutes'
import { operationRoutes } from './operationRoutes'
import { getSettledCertificate, settleOperation } from './operations'
import { assertValidPolicy, completePolicy, type PolicyInput } from './policies'

export { certificateSerializer }

const POLICY_PATH = '/certificates/:name/policy'
const VERSION_PATH = '/certificates/:name{/:version}'

type UpdateBody = Parameters<typeof updateVersion>[1]

/** A list shows the result of every operation that is due. */
function settleBeforeListing(route: VaultRoute): VaultRoute {
  if (!route.matchPath('/certificates')) return route
  return {
    ...route,
    async handle(context) {
      await Promise.all([...context.vault.items.certificate.values()].map((item) => settleOperation(context, item)))
      return route.handle(context)
    },
  }
}

/** The paths with a fixed segment go first, because `:name` and `:version` would also match them. */
export const certificateRoutes: VaultRoute[] = [
  ...issuerRoutes,
  ...contactRoutes,
  ...operationRoutes,
  importRoute,

  defineVaultRoute('GET', POLICY_PATH, { kind: 'certificate', action: 'get' }, async (context) => ({
    body: toPolicyBody(context, await getSettledCertificate(context)),
  })),

  defineVaultRoute<PolicyInput>('PATCH', POLICY_PATH, { kind: 'certificate', action: 'update' }, async (context) => {
    const item = await getSettledCertificate(context)
    const { content } = getCurrentVersion(item)
    const policy = completePolicy({ ...content.policy, ...context.body })
    assertValidPolicy(policy, context.vault)
    content.policy = policy
    return { body: toPolicyBody(context, item) }
  }),

  // Unlike the shared route, it ignores dates, which are signed, and also changes the managed secret and key.
  defineVaultRoute<UpdateBody>('PATCH', VERSION_PATH, { kind: 'certificate', action: 'update' }, async (context) => {
    const item = await getSettledCertificate(context)
    const version = getVersion(item, context.getParameter('version'))
    const changes = { tags: context.body.tags, attributes: { enabled: context.body.attributes?.enabled } }
    const linkedVersions = (['secret', 'key'] as const).flatMap(
      (kind) => findLinkedVersion(context, kind, item, version) ?? []
    )
    for (const target of [version, ...linkedVersions]) updateVersion(target, changes)
    return { body: await certificateSerializer.toBundle(context, item, version) }
  }),

  ...createItemRoutes(certificateSerializer).map(settleBeforeListing),

  defineVaultRoute('GET', VERSION_PATH, { kind: 'certificate', action: 'get' }, async (context) => {
    const item = await getSettledCertificate(context)
    const versionId = context.getParameter('version')
    const toBundle = versionId ? toVersionBundle : certificateSerializer.toBundle
    return { body: await toBundle(context, item, getVersion(item, versionId)) }
  }),
]

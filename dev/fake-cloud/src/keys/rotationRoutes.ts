import { getDurationInDays } from '@keystow/core/keys'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import { getItemId, type ItemSerializer } from '../items/itemBodies'
import { type FakeItem, getCurrentVersion, getUnixTime } from '../state/item'
import { addVersion, assertNotManaged, getLiveItem, getVersion } from '../state/itemStore'
import { createKeyContent, type FakeLifetimeAction, type FakeRotationPolicy, type KeyContent } from './keyContent'

const DEFAULT_POLICY: FakeRotationPolicy = {
  lifetimeActions: [{ trigger: { timeBeforeExpiry: 'P30D' }, action: { type: 'Notify' } }],
  attributes: null,
}

interface PolicyBody {
  lifetimeActions?: FakeLifetimeAction[]
  attributes?: { expiryTime?: string | null } | null
}

function getKey({ vault, getParameter }: VaultRouteContext): FakeItem<'key'> {
  return getLiveItem(vault, 'key', getParameter('name'))
}

function getPolicyHolder(item: FakeItem<'key'>): KeyContent {
  return getVersion(item, item.versions[0]?.id).content
}

function toPolicyBody(context: VaultRouteContext, item: FakeItem<'key'>): object {
  const policy = getPolicyHolder(item).rotationPolicy
  return policy ? { id: `${getItemId(context, item)}/rotationpolicy`, ...policy } : DEFAULT_POLICY
}

function assertValidPolicy({ lifetimeActions = [], attributes }: PolicyBody): void {
  const lifetimeDays = attributes?.expiryTime ? getDurationInDays(attributes.expiryTime) : Number.POSITIVE_INFINITY
  if (!(lifetimeDays >= 28)) throw new FakeHttpError(400, 'BadParameter', 'expiryTime must be at least 28 days.')

  const actionTypes = lifetimeActions.map(({ action }) => action.type.toLowerCase())
  if (new Set(actionTypes).size < actionTypes.length) {
    throw new FakeHttpError(400, 'BadParameter', 'A policy can have one lifetime action of each type.')
  }

  const trigger = lifetimeActions[actionTypes.indexOf('rotate')]?.trigger
  if (!trigger) return
  if (trigger.timeBeforeExpiry && !attributes?.expiryTime) {
    throw new FakeHttpError(400, 'BadParameter', 'timeBeforeExpiry requires expiryTime.')
  }
  const triggerDays = getDurationInDays(trigger.timeAfterCreate ?? trigger.timeBeforeExpiry ?? '')
  if (!(triggerDays >= 7 && triggerDays <= lifetimeDays - 7)) {
    throw new FakeHttpError(400, 'BadParameter', 'Rotation must be at least 7 days after creation and before expiry.')
  }
}

/** The fake stores a policy and applies its `expiryTime`, but it never rotates on a schedule. */
export function createRotationRoutes({ toBundle }: ItemSerializer<'key'>): VaultRoute[] {
  return [
    defineVaultRoute('GET', '/keys/:name/rotationpolicy', { kind: 'key', action: 'getrotationpolicy' }, (context) => ({
      body: toPolicyBody(context, getKey(context)),
    })),

    defineVaultRoute<PolicyBody>(
      'PUT',
      '/keys/:name/rotationpolicy',
      { kind: 'key', action: 'setrotationpolicy' },
      (context) => {
        const item = getKey(context)
        assertNotManaged(item)
        assertValidPolicy(context.body)
        const { lifetimeActions = [], attributes } = context.body
        const holder = getPolicyHolder(item)
        const updated = getUnixTime()
        const created = holder.rotationPolicy?.attributes?.created ?? updated
        holder.rotationPolicy = {
          lifetimeActions,
          attributes: { expiryTime: attributes?.expiryTime, created, updated },
        }
        return { body: toPolicyBody(context, item) }
      }
    ),

    defineVaultRoute('POST', '/keys/:name/rotate', { kind: 'key', action: 'rotate' }, async (context) => {
      const item = getKey(context)
      const { content, tags } = getCurrentVersion(item)
      const expiryTime = getPolicyHolder(item).rotationPolicy?.attributes?.expiryTime
      const { version } = addVersion(context.state, context.vault, 'key', item.name, {
        content: createKeyContent({ ...content, material: undefined }),
        tags,
        attributes: {
          exp: expiryTime ? getUnixTime() + Math.round(getDurationInDays(expiryTime) * 86_400) : undefined,
        },
      })
      return { body: await toBundle(context, item, version) }
    }),
  ]
}

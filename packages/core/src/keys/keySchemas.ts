import { z } from 'zod'
import { itemBodySchema, toItemVersion } from '../api/itemSchemas'
import type { VaultAddress } from '../model/vault'
import { decodeJwkNumber, type KeyVersion, type PublicJwk } from './key'
import type { RotationPolicy } from './rotationPolicy'

export const base64UrlSchema = z.string().regex(/^[\w-]*={0,2}$/)

export const keyBodySchema = itemBodySchema.extend({
  key: z.object({
    kid: z.string(),
    kty: z.string(),
    key_ops: z.array(z.string()).nullish(),
    n: base64UrlSchema.nullish(),
    e: base64UrlSchema.nullish(),
    crv: z.string().nullish(),
    x: base64UrlSchema.nullish(),
    y: base64UrlSchema.nullish(),
  }),
  attributes: itemBodySchema.shape.attributes.extend({ key_size: z.number().nullish() }),
})

type KeyBody = z.infer<typeof keyBodySchema>

function toPublicJwk({ n, e, crv, x, y }: KeyBody['key']): PublicJwk | null {
  if (n && e) return { kty: 'RSA', n, e }
  return crv && x && y ? { kty: 'EC', crv, x, y } : null
}

export function toKeyVersion(vault: VaultAddress, body: KeyBody): KeyVersion {
  const { kid, kty, key_ops: operations, n, crv } = body.key
  const size = n ? decodeJwkNumber(n).length * 8 : (body.attributes.key_size ?? null)
  return {
    metadata: toItemVersion(vault, 'key', body),
    uri: kid,
    keyType: kty,
    size: crv ? null : size,
    curve: crv ?? null,
    operations: operations ?? [],
    publicKey: toPublicJwk(body.key),
  }
}

const triggerSchema = z.object({ timeAfterCreate: z.string().nullish(), timeBeforeExpiry: z.string().nullish() })

export const rotationPolicySchema = z
  .object({
    lifetimeActions: z.array(z.object({ trigger: triggerSchema, action: z.object({ type: z.string() }) })).nullish(),
    attributes: z.object({ expiryTime: z.string().nullish() }).nullish(),
  })
  .transform(({ lifetimeActions, attributes }): RotationPolicy => {
    const findTrigger = (type: string): z.infer<typeof triggerSchema> | undefined =>
      lifetimeActions?.find(({ action }) => action.type.toLowerCase() === type)?.trigger
    return {
      rotateAfterCreate: findTrigger('rotate')?.timeAfterCreate || null,
      rotateBeforeExpiry: findTrigger('rotate')?.timeBeforeExpiry || null,
      notifyBefore: findTrigger('notify')?.timeBeforeExpiry || null,
      expiryTime: attributes?.expiryTime || null,
    }
  })

export function toRotationPolicyBody(policy: RotationPolicy): object {
  const { rotateAfterCreate, rotateBeforeExpiry, notifyBefore, expiryTime } = policy
  const lifetimeActions = [
    rotateAfterCreate && { trigger: { timeAfterCreate: rotateAfterCreate }, action: { type: 'Rotate' } },
    rotateBeforeExpiry && { trigger: { timeBeforeExpiry: rotateBeforeExpiry }, action: { type: 'Rotate' } },
    notifyBefore && { trigger: { timeBeforeExpiry: notifyBefore }, action: { type: 'Notify' } },
  ]
  return { lifetimeActions: lifetimeActions.filter(Boolean), attributes: { expiryTime: expiryTime ?? undefined } }
}

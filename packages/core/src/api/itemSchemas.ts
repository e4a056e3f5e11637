import { z } from 'zod'
import type { DeletedItem, ItemAttributes, ItemKind, ItemVersion, VaultItem } from '../model/item'
import type { VaultAddress } from '../model/vault'

/** Data-plane times are Unix seconds. */
export const unixTimeSchema = z
  .number()
  .nullish()
  .transform((seconds) => (typeof seconds === 'number' ? seconds * 1000 : null))

/** The fields that list entries and bundles of all three kinds share. Extend it to parse a kind's own fields. */
export const itemBodySchema = z.object({
  // Secrets and certificates have `id`, key list entries have `kid`, key bundles have `key.kid`.
  id: z.string().optional(),
  kid: z.string().optional(),
  key: z.object({ kid: z.string() }).optional(),
  attributes: z.object({
    enabled: z.boolean().nullish(),
    nbf: unixTimeSchema,
    exp: unixTimeSchema,
    created: unixTimeSchema,
    updated: unixTimeSchema,
    recoveryLevel: z.string().nullish(),
  }),
  tags: z.record(z.string(), z.string()).nullish(),
  contentType: z.string().nullish(),
  x5t: z.string().nullish(),
  managed: z.boolean().nullish(),
})

export type ItemBody = z.infer<typeof itemBodySchema>

export const deletedItemBodySchema = itemBodySchema.extend({
  deletedDate: unixTimeSchema,
  scheduledPurgeDate: unixTimeSchema,
})

/** An identifier has the form `https://{host}/{collection}/{name}[/{version}]`. */
function parseIdentifier(body: ItemBody): { name: string; version: string } {
  const [, , , , name = '', version = ''] = (body.id ?? body.key?.kid ?? body.kid ?? '').split('/')
  return { name, version }
}

export function toVaultItem(vault: VaultAddress, kind: ItemKind, body: ItemBody): VaultItem {
  const { attributes } = body
  // Azure gives a certificate that is not issued yet provisional dates, which must raise no warning.
  const isPending = kind === 'certificate' && !body.x5t
  return {
    kind,
    vaultName: vault.name,
    name: parseIdentifier(body).name,
    enabled: attributes.enabled ?? true,
    notBefore: attributes.nbf,
    expires: isPending ? null : attributes.exp,
    createdAt: attributes.created ?? 0,
    updatedAt: attributes.updated ?? 0,
    tags: body.tags ?? {},
    contentType: body.contentType || null,
    thumbprint: body.x5t ?? null,
    managed: body.managed ?? false,
  }
}

export function toItemVersion(vault: VaultAddress, kind: ItemKind, body: ItemBody): ItemVersion {
  return { ...toVaultItem(vault, kind, body), version: parseIdentifier(body).version }
}

export function toDeletedItem(
  vault: VaultAddress,
  kind: ItemKind,
  body: z.infer<typeof deletedItemBodySchema>
): DeletedItem {
  return {
    ...toVaultItem(vault, kind, body),
    deletedAt: body.deletedDate,
    scheduledPurgeAt: body.scheduledPurgeDate,
    isPurgeable: body.attributes.recoveryLevel?.includes('Purgeable') ?? false,
  }
}

export interface AttributesBody {
  attributes: { enabled?: boolean; nbf?: number | null; exp?: number | null }
  tags?: Record<string, string>
}

function toUnixTime(time: number | null | undefined): number | null | undefined {
  return typeof time === 'number' ? Math.floor(time / 1000) : time
}

/** For a PATCH: an undefined attribute is kept, and a null date asks Azure to remove it. */
export function toAttributeChangesBody({ enabled, notBefore, expires, tags }: Partial<ItemAttributes>): AttributesBody {
  return { attributes: { enabled, nbf: toUnixTime(notBefore), exp: toUnixTime(expires) }, tags }
}

/** For a new version: unset dates are omitted. */
export function toAttributesBody({ enabled, notBefore, expires, tags }: ItemAttributes): AttributesBody {
  return toAttributeChangesBody({ enabled, notBefore: notBefore ?? undefined, expires: expires ?? undefined, tags })
}

import { z } from 'zod'
import { itemBodySchema, toAttributesBody, toItemVersion } from '../api/itemSchemas'
import type { AzureClient, RequestOptions } from '../http/azureClient'
import { buildVaultRequest, encodePath } from '../http/requests'
import type { ItemAttributes, ItemVersion } from '../model/item'
import type { VaultAddress } from '../model/vault'

export interface SecretInput extends ItemAttributes {
  name: string
  value: string
  contentType: string | null
}

/** The value is separate from the metadata, so that the metadata can be stored without it. */
export interface SecretWithValue {
  metadata: ItemVersion
  value: string
}

export interface SecretsApi {
  /** Reads the current version unless `secret.version` names another. Call it only after user authentication. */
  getValue(
    vault: VaultAddress,
    secret: { name: string; version?: string },
    options?: RequestOptions
  ): Promise<SecretWithValue>
  /** Creates the secret, or adds a version when the name exists. */
  set(vault: VaultAddress, secret: SecretInput): Promise<ItemVersion>
}

const secretBodySchema = itemBodySchema.extend({ value: z.string() })

export function createSecretsApi(client: AzureClient): SecretsApi {
  return {
    async getValue(vault, { name, version = '' }, options) {
      const request = buildVaultRequest(vault, 'GET', encodePath`/secrets/${name}/${version}`, options)
      const body = await client.fetchJson(request, secretBodySchema)
      return { metadata: toItemVersion(vault, 'secret', body), value: body.value }
    },

    async set(vault, secret) {
      const body = { value: secret.value, contentType: secret.contentType ?? undefined, ...toAttributesBody(secret) }
      const request = buildVaultRequest(vault, 'PUT', encodePath`/secrets/${secret.name}`, { body })
      return toItemVersion(vault, 'secret', await client.fetchJson(request, itemBodySchema))
    },
  }
}

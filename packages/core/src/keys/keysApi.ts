import { z } from 'zod'
import { toAttributesBody } from '../api/itemSchemas'
import type { AzureClient, AzureRequest, RequestOptions } from '../http/azureClient'
import { buildVaultRequest, encodePath } from '../http/requests'
import type { ItemAttributes } from '../model/item'
import type { VaultAddress } from '../model/vault'
import { getKeyFamily, type KeyOperation, type KeyType, type KeyVersion, type PrivateJwk } from './key'
import { base64UrlSchema, keyBodySchema, rotationPolicySchema, toKeyVersion, toRotationPolicyBody } from './keySchemas'
import type { RotationPolicy } from './rotationPolicy'

interface NewKeyInput extends ItemAttributes {
  name: string
  operations: readonly KeyOperation[]
}

export interface KeyCreationInput extends NewKeyInput {
  keyType: KeyType
  /** Applies to the RSA types. */
  size: number
  /** Applies to the EC types. */
  curve: string
}

export interface KeyImportInput extends NewKeyInput {
  jwk: PrivateJwk
  isHsm: boolean
}

interface KeyVersionTarget {
  name: string
  version: string
}

export interface KeysApi {
  /** Reads the current version unless `key.version` names another. */
  get(vault: VaultAddress, key: { name: string; version?: string }, options?: RequestOptions): Promise<KeyVersion>
  /** Creates the key, or adds a version when the name exists. */
  create(vault: VaultAddress, key: KeyCreationInput): Promise<KeyVersion>
  /** Imports the key, or adds a version when the name exists. */
  import(vault: VaultAddress, key: KeyImportInput): Promise<KeyVersion>
  setOperations(vault: VaultAddress, key: KeyVersionTarget, operations: readonly string[]): Promise<KeyVersion>
  /** Adds a version on every call. */
  rotate(vault: VaultAddress, name: string): Promise<KeyVersion>
  getRotationPolicy(vault: VaultAddress, name: string, options?: RequestOptions): Promise<RotationPolicy>
  setRotationPolicy(vault: VaultAddress, name: string, policy: RotationPolicy): Promise<RotationPolicy>
  /** `value` and the result are base64url. For `sign`, `value` is the digest. */
  runOperation(
    vault: VaultAddress,
    key: KeyVersionTarget,
    parameters: { operation: Exclude<KeyOperation, 'verify'>; algorithm: string; value: string }
  ): Promise<string>
  /** `digest` and `signature` are base64url. */
  verify(
    vault: VaultAddress,
    key: KeyVersionTarget,
    parameters: { algorithm: string; digest: string; signature: string }
  ): Promise<boolean>
}

export function createKeysApi(client: AzureClient): KeysApi {
  async function fetchKey(vault: VaultAddress, request: AzureRequest): Promise<KeyVersion> {
    return toKeyVersion(vault, await client.fetchJson(request, keyBodySchema))
  }

  async function fetchOperationValue<T>(request: AzureRequest, valueSchema: z.ZodType<T>): Promise<T> {
    return (await client.fetchJson({ ...request, isReadOnly: true }, z.object({ value: valueSchema }))).value
  }

  return {
    get: (vault, { name, version = '' }, options) =>
      fetchKey(vault, buildVaultRequest(vault, 'GET', encodePath`/keys/${name}/${version}`, options)),

    create(vault, key) {
      const strength = getKeyFamily(key.keyType) === 'EC' ? { crv: key.curve } : { key_size: key.size }
      const body = { kty: key.keyType, ...strength, key_ops: key.operations, ...toAttributesBody(key) }
      return fetchKey(vault, buildVaultRequest(vault, 'POST', encodePath`/keys/${key.name}/create`, { body }))
    },

    import(vault, key) {
      const body = { key: { ...key.jwk, key_ops: key.operations }, Hsm: key.isHsm, ...toAttributesBody(key) }
      return fetchKey(vault, buildVaultRequest(vault, 'PUT', encodePath`/keys/${key.name}`, { body }))
    },

    setOperations(vault, { name, version }, operations) {
      const body = { key_ops: operations }
      return fetchKey(vault, buildVaultRequest(vault, 'PATCH', encodePath`/keys/${name}/${version}`, { body }))
    },

    rotate: (vault, name) => fetchKey(vault, buildVaultRequest(vault, 'POST', encodePath`/keys/${name}/rotate`)),

    getRotationPolicy(vault, name, options) {
      const request = buildVaultRequest(vault, 'GET', encodePath`/keys/${name}/rotationpolicy`, options)
      return client.fetchJson(request, rotationPolicySchema)
    },

    setRotationPolicy(vault, name, policy) {
      const body = toRotationPolicyBody(policy)
      const request = buildVaultRequest(vault, 'PUT', encodePath`/keys/${name}/rotationpolicy`, { body })
      return client.fetchJson(request, rotationPolicySchema)
    },

    runOperation(vault, { name, version }, { operation, algorithm, value }) {
      const path = encodePath`/keys/${name}/${version}/${operation.toLowerCase()}`
      const body = { alg: algorithm, value }
      return fetchOperationValue(buildVaultRequest(vault, 'POST', path, { body }), base64UrlSchema)
    },

    verify(vault, { name, version }, { algorithm, digest, signature }) {
      const path = encodePath`/keys/${name}/${version}/verify`
      const body = { alg: algorithm, digest, value: signature }
      return fetchOperationValue(buildVaultRequest(vault, 'POST', path, { body }), z.boolean())
    },
  }
}

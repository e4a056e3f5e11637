import type { Tags } from '@keystow/core'
import { base64urlnopad } from '@scure/base'
import { FakeHttpError, type FakeResponse } from '../http/responses'
import { defineVaultRoute, type VaultRoute, type VaultRouteContext } from '../http/routing'
import { getItemId, type ItemSerializer, toCommonFields } from '../items/itemBodies'
import { createItemRoutes, updateVersion } from '../items/itemRoutes'
import { addVersion, assertNotManaged, getLiveItem, getVersion } from '../state/itemStore'
import { cryptographyRoutes } from './cryptographyRoutes'
import { getEllipticCurve } from './ellipticCurves'
import { createKeyContent, getSupportedOperations, type KeyContent, type PrivateJwk } from './keyContent'
import { getPrivateJwk } from './keyMaterial'
import { createRotationRoutes } from './rotationRoutes'

const KEY_TYPES = ['RSA', 'RSA-HSM', 'EC', 'EC-HSM']
const RSA_KEY_SIZES = [2048, 3072, 4096]

interface VersionBody {
  tags?: Tags
  attributes?: { enabled?: boolean; nbf?: number; exp?: number }
}

interface UpdateKeyBody extends VersionBody {
  key_ops?: string[]
}

interface CreateKeyBody extends UpdateKeyBody {
  kty: string
  key_size?: number
  crv?: string
}

interface ImportKeyBody extends VersionBody {
  key: Omit<PrivateJwk, 'kty'> & { kty: string; key_ops?: string[] }
  Hsm?: boolean
}

export const keySerializer: ItemSerializer<'key'> = {
  kind: 'key',
  toListFields: (id) => ({ kid: id }),
  async toBundle(context, item, version) {
    const { n, e, crv, x, y } = await getPrivateJwk(context.state, version)
    const { kty, operations } = version.content
    return {
      key: { kid: getItemId(context, item, version), kty, key_ops: operations, n, e, crv, x, y },
      ...toCommonFields(context, item, version),
    }
  },
}

function assertValidOperations(kty: string, operations: string[]): void {
  const unsupportedOperation = operations.find((operation) => !getSupportedOperations(kty).includes(operation))
  if (unsupportedOperation) {
    throw new FakeHttpError(400, 'BadParameter', `Invalid key operation ${unsupportedOperation} for key type ${kty}.`)
  }
}

async function addKeyVersion(context: VaultRouteContext<VersionBody>, content: KeyContent): Promise<FakeResponse> {
  const { state, vault, body } = context
  const { kty, keySize, curve, operations } = content
  if (!KEY_TYPES.includes(kty)) throw new FakeHttpError(400, 'BadParameter', `Invalid kty value: ${kty}.`)
  if (kty.endsWith('-HSM') && vault.properties.sku.name !== 'premium') {
    throw new FakeHttpError(400, 'BadParameter', 'Hardware key operations are not allowed on a standard vault.')
  }
  if (keySize !== undefined && !RSA_KEY_SIZES.includes(keySize)) {
    throw new FakeHttpError(400, 'BadParameter', `Invalid key size: ${keySize}.`)
  }
  if (curve !== undefined) getEllipticCurve(curve)
  assertValidOperations(kty, operations)

  const input = { content, tags: body.tags, attributes: body.attributes }
  const { item, version } = addVersion(state, vault, 'key', context.getParameter('name'), input)
  return { body: await keySerializer.toBundle(context, item, version) }
}

function toImportedContent({ key, Hsm: isHsm }: ImportKeyBody): KeyContent {
  const { kty, n, e, d, p, q, dp, dq, qi, crv, x, y, key_ops: operations } = key
  const material: PrivateJwk = kty.startsWith('EC')
    ? { kty: 'EC', crv, x, y, d }
    : { kty: 'RSA', n, e, d, p, q, dp, dq, qi }
  if (!Object.values(material).every((value) => typeof value === 'string' && /^[\w-]+$/.test(value))) {
    throw new FakeHttpError(400, 'BadParameter', 'The key is not a complete private key in base64url.')
  }
  const keySize = n ? base64urlnopad.decode(n).length * 8 : undefined
  return createKeyContent({ kty: isHsm ? `${material.kty}-HSM` : kty, keySize, curve: crv, operations, material })
}

export const keyRoutes: VaultRoute[] = [
  // Precedes the shared PATCH route, which does not know `key_ops`.
  defineVaultRoute<UpdateKeyBody>(
    'PATCH',
    '/keys/:name{/:version}',
    { kind: 'key', action: 'update' },
    async (context) => {
      const item = getLiveItem(context.vault, 'key', context.getParameter('name'))
      assertNotManaged(item)
      const version = getVersion(item, context.getParameter('version'))
      const { key_ops: operations = version.content.operations } = context.body
      assertValidOperations(version.content.kty, operations)
      updateVersion(version, context.body)
      version.content.operations = operations
      return { body: await keySerializer.toBundle(context, item, version) }
    }
  ),

  // These precede the GET below, whose `:version` would also match `versions` and `rotationpolicy`.
  ...createItemRoutes(keySerializer),
  ...createRotationRoutes(keySerializer),
  ...cryptographyRoutes,

  defineVaultRoute('GET', '/keys/:name{/:version}', { kind: 'key', action: 'get' }, async (context) => {
    const item = getLiveItem(context.vault, 'key', context.getParameter('name'))
    return { body: await keySerializer.toBundle(context, item, getVersion(item, context.getParameter('version'))) }
  }),

  defineVaultRoute<CreateKeyBody>('POST', '/keys/:name/create', { kind: 'key', action: 'create' }, (context) => {
    const { kty, key_size: keySize, crv: curve, key_ops: operations } = context.body
    return addKeyVersion(context, createKeyContent({ kty, keySize, curve, operations }))
  }),

  defineVaultRoute<ImportKeyBody>('PUT', '/keys/:name', { kind: 'key', action: 'import' }, (context) =>
    addKeyVersion(context, toImportedContent(context.body))
  ),
]

import { ITEM_COLLECTIONS, ITEM_KINDS, type ItemKind } from '@keystow/core'
import { getGeography } from '@keystow/core/backup'
import { base64urlnopad } from '@scure/base'
import { certificateSerializer } from '../certificates/certificateRoutes'
import { materializeVersion } from '../certificates/certificateStore'
import { FakeHttpError } from '../http/responses'
import { defineVaultRoute, type VaultRoute } from '../http/routing'
import { getPrivateJwk } from '../keys/keyMaterial'
import { keySerializer } from '../keys/keyRoutes'
import { secretSerializer } from '../secrets/secretRoutes'
import type { FakeVault } from '../state/cloudState'
import { type FakeItem, getCurrentVersion, isInTransition } from '../state/item'
import { assertNotManaged, findItem, getLiveItem } from '../state/itemStore'
import type { ItemSerializer, VaultContext } from './itemBodies'

const MAX_BACKUP_VERSIONS = 500

/** Azure encrypts its blobs. The fake's are only encoded, so that they can be restored in a later demo. */
interface BackupBlob {
  /** Azure restores a blob only within this subscription and geography. */
  boundary: string
  /** The item, followed by a certificate's managed secret and key. */
  items: [FakeItem, ...FakeItem[]]
}

function getBoundary(vault: FakeVault): string {
  return `${vault.subscriptionId}/${getGeography(vault.location)}`
}

function decodeBlob(text: string): BackupBlob | null {
  try {
    return JSON.parse(new TextDecoder().decode(base64urlnopad.decode(text)))
  } catch {
    return null
  }
}

function isNameTaken(vault: FakeVault, { kind, name }: FakeItem): boolean {
  const item = findItem(vault, kind, name)
  return item !== undefined && (item.status !== 'purged' || isInTransition(item))
}

/** Sample items get their key material on first use, and a blob must restore the same material. */
async function generateMaterial(context: VaultContext, item: FakeItem): Promise<void> {
  if (item.kind === 'key') {
    for (const version of (item as FakeItem<'key'>).versions) await getPrivateJwk(context.state, version)
  }
  if (item.kind === 'certificate') {
    const certificate = item as FakeItem<'certificate'>
    for (const version of certificate.versions) await materializeVersion(context, certificate, version)
  }
}

function createBackupRoutes<Kind extends ItemKind>({ kind, toBundle }: ItemSerializer<Kind>): VaultRoute[] {
  const path = `/${ITEM_COLLECTIONS[kind]}`
  return [
    defineVaultRoute('POST', `${path}/:name/backup`, { kind, action: 'backup' }, async (context) => {
      const { vault, getParameter } = context
      const item: FakeItem = getLiveItem(vault, kind, getParameter('name'))
      assertNotManaged(item)
      if (item.versions.length > MAX_BACKUP_VERSIONS) {
        throw new FakeHttpError(400, 'BadParameter', `A backup can hold at most ${MAX_BACKUP_VERSIONS} versions.`)
      }
      await generateMaterial(context, item)
      const namesakes =
        kind === 'certificate' ? ITEM_KINDS.flatMap((other) => findItem(vault, other, item.name) ?? []) : []
      const blob: BackupBlob = {
        boundary: getBoundary(vault),
        items: [item, ...namesakes.filter(({ managed }) => managed)],
      }
      return { body: { value: base64urlnopad.encode(new TextEncoder().encode(JSON.stringify(blob))) } }
    }),

    defineVaultRoute<{ value: string }>('POST', `${path}/restore`, { kind, action: 'restore' }, async (context) => {
      const { vault, body } = context
      const blob = decodeBlob(body.value)
      if (blob?.boundary !== getBoundary(vault) || blob.items[0].kind !== kind) {
        throw new FakeHttpError(400, 'Malformed backup blob', 'Backup blob contains invalid or corrupt version.')
      }
      if (blob.items.some((item) => isNameTaken(vault, item))) {
        throw new FakeHttpError(409, 'Conflict', `There was a conflict restoring the ${kind} '${blob.items[0].name}'.`)
      }
      for (const item of blob.items)
        (vault.items[item.kind] as Map<string, FakeItem>).set(item.name.toLowerCase(), item)
      const item = getLiveItem(vault, kind, blob.items[0].name)
      return { body: await toBundle(context, item, getCurrentVersion(item)) }
    }),
  ]
}

export const backupRoutes: VaultRoute[] = [
  ...createBackupRoutes(secretSerializer),
  ...createBackupRoutes(keySerializer),
  ...createBackupRoutes(certificateSerializer),
]

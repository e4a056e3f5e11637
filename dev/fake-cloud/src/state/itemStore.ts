import type { ItemKind, Tags } from '@keystow/core'
import { FakeHttpError } from '../http/responses'
import type { CloudState, FakeVault } from './cloudState'
import {
  type FakeAttributes,
  type FakeItem,
  type FakeVersion,
  getCurrentVersion,
  getUnixTime,
  hasSettledStatus,
  type ItemContents,
  isInTransition,
} from './item'

const KIND_LABELS = { secret: 'Secret', key: 'Key', certificate: 'Certificate' } as const

export function createNotFoundError(kind: ItemKind, name: string): FakeHttpError {
  return new FakeHttpError(
    404,
    `${KIND_LABELS[kind]}NotFound`,
    `A ${kind} with (name/id) ${name} was not found in this key vault.`
  )
}

export function createTransitionError(item: FakeItem): FakeHttpError {
  const [action, innerCode] =
    item.status === 'live' ? ['recovered', 'ObjectIsBeingRecovered'] : ['deleted', 'ObjectIsBeingDeleted']
  return new FakeHttpError(
    409,
    'Conflict',
    `${KIND_LABELS[item.kind]} ${item.name} is currently being ${action}.`,
    innerCode
  )
}

/** Returns the item in any status. */
export function findItem<Kind extends ItemKind>(
  vault: FakeVault,
  kind: Kind,
  name: string
): FakeItem<Kind> | undefined {
  return vault.items[kind].get(name.toLowerCase())
}

export function getLiveItem<Kind extends ItemKind>(vault: FakeVault, kind: Kind, name: string): FakeItem<Kind> {
  const item = findItem(vault, kind, name)
  if (!item || !hasSettledStatus(item, 'live')) throw createNotFoundError(kind, name)
  return item
}

/** Returns the current version when `versionId` is empty. */
export function getVersion<Kind extends ItemKind>(
  item: FakeItem<Kind>,
  versionId: string | undefined
): FakeVersion<Kind> {
  const version = versionId ? item.versions.find(({ id }) => id === versionId) : getCurrentVersion(item)
  if (!version) throw createNotFoundError(item.kind, `${item.name}/${versionId}`)
  return version
}

export function assertNotManaged(item: FakeItem | undefined): void {
  if (!item?.managed || item.status === 'purged') return
  const message = `The operation is not allowed on this ${item.kind}, since it is associated with a certificate.`
  throw new FakeHttpError(403, 'Forbidden', message, `${KIND_LABELS[item.kind]}ManagedByKeyVault`)
}

/** Throws Azure's error when no version can be added under `name`. */
export function assertNameIsWritable(vault: FakeVault, kind: ItemKind, name: string): void {
  if (!/^[0-9a-z-]{1,127}$/i.test(name)) {
    throw new FakeHttpError(400, 'BadParameter', `The request URI contains an invalid name: ${name}`)
  }
  const item = findItem(vault, kind, name)
  if (item && isInTransition(item)) throw createTransitionError(item)
  if (item?.status === 'deleted') {
    const message = `${KIND_LABELS[kind]} ${name} is currently in a deleted but recoverable state, and its name cannot be reused.`
    throw new FakeHttpError(409, 'Conflict', message, 'ObjectIsDeletedButRecoverable')
  }
}

export function assertValidTags(tags: Tags | undefined): void {
  const entries = Object.entries(tags ?? {})
  if (entries.length > 15 || entries.flat().some((text) => text.length > 256)) {
    throw new FakeHttpError(400, 'BadParameter', 'Property tags has an invalid value.')
  }
}

export interface VersionInput<Kind extends ItemKind> {
  content: ItemContents[Kind]
  attributes?: { [Name in keyof FakeAttributes]?: FakeAttributes[Name] | null } | null
  tags?: Tags
  managed?: boolean
  /** A certificate's secret and key share its version id. */
  versionId?: string
}

/** Creates the item when the name is unused. The version inherits nothing from earlier ones. */
export function addVersion<Kind extends ItemKind>(
  state: CloudState,
  vault: FakeVault,
  kind: Kind,
  name: string,
  { content, attributes, tags, managed = false, versionId }: VersionInput<Kind>
): { item: FakeItem<Kind>; version: FakeVersion<Kind> } {
  assertNameIsWritable(vault, kind, name)
  assertValidTags(tags)
  const existingItem = findItem(vault, kind, name)
  if (!managed) assertNotManaged(existingItem)

  const item: FakeItem<Kind> =
    existingItem?.status === 'live'
      ? existingItem
      : { kind, name, versions: [], managed, status: 'live', transitionEndsAt: 0 }
  const created = attributes?.created ?? getUnixTime()
  const version: FakeVersion<Kind> = {
    id: versionId ?? state.crypto.randomUUID().replaceAll('-', ''),
    attributes: {
      enabled: attributes?.enabled ?? true,
      nbf: attributes?.nbf ?? undefined,
      exp: attributes?.exp ?? undefined,
      created,
      updated: created,
    },
    tags,
    content,
  }
  item.versions.push(version)
  vault.items[kind].set(name.toLowerCase(), item)
  return { item, version }
}

/** A certificate's secret and key follow its status. */
export function setItemStatus(
  vault: FakeVault,
  item: FakeItem,
  status: FakeItem['status'],
  transitionMs: number
): void {
  const linkedItems =
    item.kind === 'certificate' ? [findItem(vault, 'secret', item.name), findItem(vault, 'key', item.name)] : []
  const deletedDate = getUnixTime()
  const scheduledPurgeDate = deletedDate + vault.properties.softDeleteRetentionInDays * 86_400
  for (const target of [item, ...linkedItems.filter((linkedItem) => linkedItem?.managed)]) {
    if (!target) continue
    target.status = status
    target.transitionEndsAt = Date.now() + transitionMs
    target.deletion = status === 'deleted' ? { deletedDate, scheduledPurgeDate } : undefined
  }
}

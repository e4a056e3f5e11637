import type { ItemKind, Tags } from '@keystow/core'
import type { CertificateContent } from '../certificates/certificateContent'
import type { KeyContent } from '../keys/keyContent'

export interface SecretContent {
  value: string
  contentType?: string
}

/** What a version holds besides its attributes. It is JSON, so that a backup blob can carry it. */
export interface ItemContents {
  secret: SecretContent
  key: KeyContent
  certificate: CertificateContent
}

/** In Azure's wire format: times are Unix seconds. */
export interface FakeAttributes {
  enabled: boolean
  nbf?: number
  exp?: number
  created: number
  updated: number
}

export interface FakeVersion<Kind extends ItemKind = ItemKind> {
  id: string
  attributes: FakeAttributes
  tags?: Tags
  content: ItemContents[Kind]
}

export interface FakeItem<Kind extends ItemKind = ItemKind> {
  kind: Kind
  name: string
  /** Oldest first. */
  versions: FakeVersion<Kind>[]
  /** True for the secret and the key behind a certificate. */
  managed: boolean
  status: 'live' | 'deleted' | 'purged'
  /** Until this time, in epoch milliseconds, the item is neither live nor deleted. */
  transitionEndsAt: number
  deletion?: { deletedDate: number; scheduledPurgeDate: number }
}

export function getUnixTime(): number {
  return Math.floor(Date.now() / 1000)
}

export function isInTransition(item: FakeItem): boolean {
  return Date.now() < item.transitionEndsAt
}

export function hasSettledStatus(item: FakeItem, status: FakeItem['status']): boolean {
  return item.status === status && !isInTransition(item)
}

export function getCurrentVersion<Kind extends ItemKind>(item: FakeItem<Kind>): FakeVersion<Kind> {
  const version = item.versions.at(-1)
  if (!version) throw new Error(`Item ${item.name} has no version`)
  return version
}

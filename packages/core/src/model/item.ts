import type { Tags } from './vault'

export const ITEM_KINDS = ['secret', 'key', 'certificate'] as const
export type ItemKind = (typeof ITEM_KINDS)[number]

/** The URL path segment of each kind, in Azure's routes and in the app's. */
export const ITEM_COLLECTIONS = { secret: 'secrets', key: 'keys', certificate: 'certificates' } as const

export interface ItemReference {
  kind: ItemKind
  vaultName: string
  name: string
}

/** The attributes that change without a new version. Times are epoch milliseconds. */
export interface ItemAttributes {
  enabled: boolean
  notBefore: number | null
  expires: number | null
  tags: Tags
}

/** Metadata of a secret, key or certificate. It has no value field, so it is safe to store. */
export interface VaultItem extends ItemReference, ItemAttributes {
  createdAt: number
  updatedAt: number
  /** Secrets only. */
  contentType: string | null
  /** Certificates only: the base64url SHA-1 thumbprint, or null until the certificate is issued. */
  thumbprint: string | null
  /** True for the secret and the key behind a certificate. */
  managed: boolean
}

export interface ItemVersion extends VaultItem {
  version: string
}

export interface DeletedItem extends VaultItem {
  deletedAt: number | null
  scheduledPurgeAt: number | null
  isPurgeable: boolean
}

/** Azure compares item names ignoring case. */
export function isSameName(first: string, second: string): boolean {
  return first.toLowerCase() === second.toLowerCase()
}

/** Azure lists a certificate that has not been issued as disabled, with provisional dates. */
export function isPendingCertificate({ kind, thumbprint }: VaultItem): boolean {
  return kind === 'certificate' && thumbprint === null
}

/** Returns a key that is unique within an account. */
export function getItemKey({ vaultName, kind, name }: ItemReference): string {
  return `${vaultName}/${kind}/${name.toLowerCase()}`
}

/** Returns the newest version, or null when `versions` is empty or the newest two were created in the same second. */
export function findCurrentVersion(versions: readonly ItemVersion[]): ItemVersion | null {
  const latestTime = versions.reduce((time, version) => Math.max(time, version.createdAt), 0)
  const [latest, tied] = versions.filter((version) => version.createdAt === latestTime)
  return latest && !tied ? latest : null
}

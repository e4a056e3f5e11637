import type { VaultApi } from '../api/vaultApi'
import { catchNotFound, isVaultError, VaultError } from '../http/VaultError'
import type { GuardedWrite } from '../http/writeOnce'
import { isSameName } from '../model/item'
import { isSameResourceId, type ResourceReference } from '../network/resourceId'
import type { NetworkLink, NetworkLinkInput, RecordSet, RecordSetInput } from './dnsModel'
import { formatRecords } from './recordFields'

export interface RecordSetDifference {
  isTtlChanged: boolean
  /** As `formatRecords` writes them. */
  addedRecords: string[]
  removedRecords: string[]
}

export function diffRecordSets(before: RecordSetInput | null, after: RecordSetInput): RecordSetDifference {
  const recordsBefore = before ? formatRecords(before) : []
  const recordsAfter = formatRecords(after)
  return {
    isTtlChanged: before?.ttl !== after.ttl,
    addedRecords: recordsAfter.filter((record) => !recordsBefore.includes(record)),
    removedRecords: recordsBefore.filter((record) => !recordsAfter.includes(record)),
  }
}

function hasSameContent(first: RecordSetInput, second: RecordSetInput): boolean {
  const { isTtlChanged, addedRecords, removedRecords } = diffRecordSets(first, second)
  return !isTtlChanged && addedRecords.length === 0 && removedRecords.length === 0
}

export interface RecordSetWriteResult {
  /** True when someone else changed the record set first, so that nothing was written. */
  isConflict: boolean
  /** What Azure holds now. Null when the record set does not exist. */
  current: RecordSet | null
}

/** `base` is the record set that the user edited, or null for a new one. Its etag stops a retry from writing twice. */
export async function saveRecordSet(
  api: VaultApi,
  zone: ResourceReference,
  input: RecordSetInput,
  base: RecordSet | null
): Promise<RecordSetWriteResult> {
  try {
    return { isConflict: false, current: await api.dns.setRecordSet(zone, input, base?.etag ?? null) }
  } catch (error) {
    if (!isVaultError(error, 'preconditionFailed')) throw error
    const current = await catchNotFound(api.dns.getRecordSet(zone, input))
    // The other writer can be an earlier attempt whose response was lost.
    return { isConflict: current === null || !hasSameContent(current, input), current }
  }
}

export async function removeRecordSet(
  api: VaultApi,
  zone: ResourceReference,
  base: RecordSet
): Promise<RecordSetWriteResult> {
  try {
    await api.dns.deleteRecordSet(zone, base)
    return { isConflict: false, current: null }
  } catch (error) {
    if (!isVaultError(error, 'preconditionFailed')) throw error
    const current = await catchNotFound(api.dns.getRecordSet(zone, base))
    return { isConflict: current !== null, current }
  }
}

function rethrowAsNameConflict(error: unknown): never {
  throw isVaultError(error, 'preconditionFailed') ? new VaultError('alreadyExists', error.details) : error
}

export function prepareZoneCreation(api: VaultApi, zone: ResourceReference): GuardedWrite<void> {
  return {
    write: () => api.dns.createZone(zone).catch(rethrowAsNameConflict),
    findResult: async () => ((await catchNotFound(api.dns.getZone(zone))) ? undefined : null),
  }
}

export function prepareLinkCreation(
  api: VaultApi,
  zone: ResourceReference,
  input: NetworkLinkInput
): GuardedWrite<void> {
  const isResult = ({ name, networkId }: NetworkLinkInput): boolean =>
    isSameName(name, input.name) && isSameResourceId(networkId, input.networkId)
  return {
    write: () => api.dns.createLink(zone, input).catch(rethrowAsNameConflict),
    findResult: async () => ((await api.dns.listLinks(zone)).some(isResult) ? undefined : null),
  }
}

export type LinkChange = 'enableRegistration' | 'disableRegistration' | 'remove'

/** Resolves to null once Azure holds the change, or to the current link when someone else changed it first. */
export async function changeLink(
  api: VaultApi,
  zone: ResourceReference,
  link: NetworkLink,
  change: LinkChange
): Promise<NetworkLink | null> {
  const isEnabled = change === 'enableRegistration'
  try {
    await (change === 'remove' ? api.dns.deleteLink(link) : api.dns.setAutoRegistration(link, isEnabled))
    return null
  } catch (error) {
    if (!isVaultError(error, 'preconditionFailed')) throw error
  }
  const current = (await api.dns.listLinks(zone)).find(({ id }) => isSameResourceId(id, link.id))
  if (change === 'remove') return current ?? null
  if (!current) throw new VaultError('notFound')
  return current.isAutoRegistrationEnabled === isEnabled ? null : current
}

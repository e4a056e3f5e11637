import { getRecordSetKey, type RecordSet, type RecordType } from './dnsModel'
import { formatRecords } from './recordFields'

export interface RecordSetEntry {
  key: string
  recordSet: RecordSet
  /** The name and the records in lower case. */
  searchText: string
}

/** Prepares record sets for `filterRecordSets`, once per load and not once per keystroke. */
export function indexRecordSets(recordSets: readonly RecordSet[]): RecordSetEntry[] {
  return recordSets.map((recordSet) => ({
    key: getRecordSetKey(recordSet),
    recordSet,
    searchText: [recordSet.name, ...formatRecords(recordSet)].join('\n').toLowerCase(),
  }))
}

/** `changes` holds the user's own writes by record set key, with null for a deletion. They come first. */
export function mergeRecordSetChanges(
  entries: readonly RecordSetEntry[],
  changes: ReadonlyMap<string, RecordSet | null>
): readonly RecordSetEntry[] {
  if (changes.size === 0) return entries
  const savedRecordSets = [...changes.values()].filter((recordSet) => recordSet !== null).reverse()
  return [...indexRecordSets(savedRecordSets), ...entries.filter(({ key }) => !changes.has(key))]
}

export function filterRecordSets(
  entries: readonly RecordSetEntry[],
  queryText: string,
  type: RecordType | null
): RecordSetEntry[] {
  const query = queryText.trim().toLowerCase()
  return entries.filter(
    ({ recordSet, searchText }) => (type === null || recordSet.type === type) && searchText.includes(query)
  )
}

import { FakeHttpError, type FakeResponse } from './responses'

const MAX_DATA_PAGE_SIZE = 25
const MANAGEMENT_PAGE_SIZE = 100

function buildNextLink(origin: string, url: URL, skipToken: string): string {
  const parameters = new URLSearchParams(url.searchParams)
  parameters.set('$skiptoken', skipToken)
  return `${origin}${url.pathname}?${parameters}`
}

/** Returns the `count` lowest keys from `firstKey` on, in order. Sorting all keys for each page would dominate benchmarks. */
function selectKeys(keys: Iterable<string>, firstKey: string, count: number): string[] {
  const selectedKeys: string[] = []
  for (const key of keys) {
    const highestKey = selectedKeys[count - 1]
    if (key < firstKey || (highestKey !== undefined && key > highestKey)) continue
    selectedKeys.push(key)
    selectedKeys.sort().splice(count)
  }
  return selectedKeys
}

/**
 * As in Azure, entries come in the order of their keys and the skip token is the next key. An entry for which `toBody`
 * returns null still takes a slot, so a page can be short or empty, and `nextLink` names the port.
 */
export function createDataPage<Entry>(
  url: URL,
  entriesByKey: ReadonlyMap<string, Entry>,
  toBody: (entry: Entry) => unknown
): FakeResponse {
  const pageSize = Number(url.searchParams.get('maxresults') ?? MAX_DATA_PAGE_SIZE)
  if (!(pageSize >= 1 && pageSize <= MAX_DATA_PAGE_SIZE)) {
    throw new FakeHttpError(400, 'BadParameter', `maxresults must be from 1 to ${MAX_DATA_PAGE_SIZE}.`)
  }
  const firstKey = url.searchParams.get('$skiptoken') ?? ''
  const keys = selectKeys(entriesByKey.keys(), firstKey, pageSize + 1)
  const nextKey = keys[pageSize]
  return {
    body: {
      value: keys
        .slice(0, pageSize)
        .map((key) => toBody(entriesByKey.get(key) as Entry))
        .filter((body) => body !== null),
      nextLink: nextKey ? buildNextLink(`https://${url.hostname}:443`, url, nextKey) : null,
    },
  }
}

export function createManagementPage<Entry>(
  url: URL,
  entries: readonly Entry[],
  toBody: (entry: Entry) => unknown
): FakeResponse {
  const offset = Number(url.searchParams.get('$skiptoken') ?? 0)
  const nextOffset = offset + MANAGEMENT_PAGE_SIZE
  return {
    body: {
      value: entries.slice(offset, nextOffset).map(toBody),
      nextLink: nextOffset < entries.length ? buildNextLink(url.origin, url, String(nextOffset)) : null,
    },
  }
}

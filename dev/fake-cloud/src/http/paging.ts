import { FakeHttpError, type FakeResponse } from './responses'

const MAX_DATA_PAGE_SIZE = 25
const MANAGEMENT_PAGE_SIZE = 100

function createPage<Entry>(
  url: URL,
  origin: string,
  pageSize: number,
  entries: readonly Entry[],
  toBody: (entry: Entry) => unknown
): FakeResponse {
  const offset = Number(url.searchParams.get('$skiptoken') ?? 0)
  const nextParameters = new URLSearchParams(url.searchParams)
  nextParameters.set('$skiptoken', String(offset + pageSize))
  return {
    body: {
      value: entries
        .slice(offset, offset + pageSize)
        .map(toBody)
        .filter((body) => body !== null),
      nextLink: offset + pageSize < entries.length ? `${origin}${url.pathname}?${nextParameters}` : null,
    },
  }
}

/**
 * As in Azure, an entry for which `toBody` returns null still takes a slot, so a page can be short or empty,
 * and `nextLink` names the port.
 */
export function createDataPage<Entry>(
  url: URL,
  entries: readonly Entry[],
  toBody: (entry: Entry) => unknown
): FakeResponse {
  const pageSize = Number(url.searchParams.get('maxresults') ?? MAX_DATA_PAGE_SIZE)
  if (!(pageSize >= 1 && pageSize <= MAX_DATA_PAGE_SIZE)) {
    throw new FakeHttpError(400, 'BadParameter', `maxresults must be from 1 to ${MAX_DATA_PAGE_SIZE}.`)
  }
  return createPage(url, `https://${url.hostname}:443`, pageSize, entries, toBody)
}

export function createManagementPage<Entry>(
  url: URL,
  entries: readonly Entry[],
  toBody: (entry: Entry) => unknown
): FakeResponse {
  return createPage(url, url.origin, MANAGEMENT_PAGE_SIZE, entries, toBody)
}

import type { ItemPage } from '../api/discoveryApi'
import { ITEM_PAGE_SIZE } from '../api/itemsApi'
import { getBackoffMs } from '../http/retryDelay'
import { sleep } from '../http/sleep'
import { isVaultError } from '../http/VaultError'
import type { ItemKind, VaultItem } from '../model/item'
import type { ItemList } from './inventoryState'
import { FOREGROUND_PRIORITY, type RequestChain } from './requestScheduler'

const MAX_PAGE_RETRIES = 2
/** The estimate for a list that may be long. It ranks the list above those that seem about to end. */
const SUSPECTED_PAGE_COUNT = 2

interface PageChainOptions {
  expectedPageCount: number
  isForeground(): boolean
  fetchPage(link: string | null, signal: AbortSignal): Promise<ItemPage>
  onPage(items: VaultItem[]): void
}

/** Without a cached list, the kind is the only evidence: long lists are nearly always secrets. */
export function estimatePageCount(kind: ItemKind, { items }: ItemList): number {
  return Math.max(Math.ceil(items.length / ITEM_PAGE_SIZE), kind === 'secret' ? SUSPECTED_PAGE_COUNT : 0)
}

/** Returns the requests of one list. Its priority is the number of pages left, so the longest chains start first. */
export function createPageChain({
  expectedPageCount,
  isForeground,
  fetchPage,
  onPage,
}: PageChainOptions): RequestChain {
  let link: string | null = null
  let remainingPageCount = expectedPageCount
  let retryCount = 0
  let pageCount = 0
  const initials = new Set<string>()

  /** Azure lists by name, so a list that has filled a page for each initial letter so far is probably long. */
  function updateEstimate(items: VaultItem[]): void {
    pageCount += 1
    for (const { name } of items) initials.add(name.charAt(0).toLowerCase())
    remainingPageCount = Math.max(remainingPageCount - 1, pageCount >= initials.size ? SUSPECTED_PAGE_COUNT : 1)
  }

  return {
    getPriority: () => (isForeground() ? FOREGROUND_PRIORITY : remainingPageCount),
    async sendNext(signal) {
      try {
        const page = await fetchPage(link, signal)
        onPage(page.items)
        link = page.nextLink
        updateEstimate(page.items)
        retryCount = 0
      } catch (error) {
        // A failed first page is reported at once. A later one is repeated, or a long list might never complete.
        const isTransient = isVaultError(error, 'timeout', 'unreachable', 'server')
        if (link === null || !isTransient || retryCount === MAX_PAGE_RETRIES) throw error
        await sleep(getBackoffMs(retryCount), signal)
        retryCount += 1
      }
      return link !== null
    },
  }
}

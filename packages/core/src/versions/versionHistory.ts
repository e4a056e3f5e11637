import type { ItemVersion } from '../model/item'

/** Each report sorts all versions so far, so reports are spaced geometrically. Their total size is then linear. */
const REPORT_GROWTH_FACTOR = 1.05

function sortNewestFirst(versions: ItemVersion[]): ItemVersion[] {
  return [...versions.sort((first, second) => second.createdAt - first.createdAt)]
}

/** Returns all versions, newest first. `reportPartial` receives the versions so far, in the same order. */
export async function collectVersions(
  pages: AsyncIterable<ItemVersion[]>,
  reportPartial: (versions: ItemVersion[]) => void
): Promise<ItemVersion[]> {
  const versions: ItemVersion[] = []
  let reportedCount = 0
  for await (const page of pages) {
    versions.push(...page)
    if (versions.length <= reportedCount * REPORT_GROWTH_FACTOR) continue
    reportedCount = versions.length
    reportPartial(sortNewestFirst(versions))
  }
  return sortNewestFirst(versions)
}

/** Stops requesting pages once the count exceeds `maxCount`. */
export async function countVersions(pages: AsyncIterable<ItemVersion[]>, maxCount: number): Promise<number> {
  let versionCount = 0
  for await (const page of pages) {
    versionCount += page.length
    if (versionCount > maxCount) break
  }
  return versionCount
}

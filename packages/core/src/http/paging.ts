import { z } from 'zod'
import { memoizeByOwner } from '../memoizeByOwner'
import type { AzureClient, AzureRequest } from './azureClient'

export interface Page<T> {
  entries: T[]
  /** Null on the last page. */
  nextLink: string | null
}

/** Building a schema costs more than parsing a page with it. */
const getPageSchema = memoizeByOwner((entrySchema: z.ZodType) =>
  z.object({ value: z.array(entrySchema).nullish(), nextLink: z.string().nullish() })
)

export async function fetchPage<T>(
  client: AzureClient,
  request: AzureRequest,
  entrySchema: z.ZodType<T>
): Promise<Page<T>> {
  const { value, nextLink } = await client.fetchJson(request, getPageSchema(entrySchema))
  return { entries: (value ?? []) as T[], nextLink: nextLink || null }
}

/** Yields each page, empty ones included. The next page is requested only when the consumer asks for it. */
export async function* iteratePages<T>(
  client: AzureClient,
  request: AzureRequest,
  entrySchema: z.ZodType<T>
): AsyncGenerator<T[]> {
  let url: string | null = request.url
  while (url) {
    const page: Page<T> = await fetchPage(client, { ...request, url }, entrySchema)
    yield page.entries
    url = page.nextLink
  }
}

export async function collectPages<T>(pages: AsyncIterable<T[]>): Promise<T[]> {
  const entries: T[] = []
  for await (const page of pages) entries.push(...page)
  return entries
}

import { z } from 'zod'
import { type AzureClient, type AzureRequest, parseBody } from './azureClient'

const pageSchema = z.object({ value: z.array(z.unknown()).nullish(), nextLink: z.string().nullish() })

/** Yields each page, empty ones included. The next page is requested only when the consumer asks for it. */
export async function* iteratePages<T>(
  client: AzureClient,
  request: AzureRequest,
  entrySchema: z.ZodType<T>
): AsyncGenerator<T[]> {
  let url: string | null | undefined = request.url
  while (url) {
    const page: z.infer<typeof pageSchema> = await client.fetchJson({ ...request, url }, pageSchema)
    yield (page.value ?? []).map((entry) => parseBody(entry, entrySchema))
    url = page.nextLink
  }
}

export async function collectPages<T>(pages: AsyncIterable<T[]>): Promise<T[]> {
  const entries: T[] = []
  for await (const page of pages) entries.push(...page)
  return entries
}

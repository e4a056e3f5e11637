import type { KeyValueStorage } from '../platform'

/**
 * Android cannot read an entry above 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8,
 * and base64 adds a third, so an encrypted chunk stays near 1 MB at worst.
 */
const MAX_CHUNK_LENGTH = 250_000

/** Stores an array of JSON values of any length as the entries `{key}.0`, `{key}.1` and so on. */
export interface RowStorage {
  /** Resolves to null when a chunk is missing, unreadable or left from another write. */
  readRows<Row>(key: string): Promise<Row[] | null>
  writeRows(key: string, rows: readonly unknown[]): Promise<void>
}

interface Chunk<Row> {
  writeId: number
  chunkCount: number
  rows: Row[]
}

function splitIntoChunks(rowTexts: readonly string[]): string[][] {
  let chunk: string[] = []
  let chunkLength = 0
  const chunks = [chunk]
  for (const rowText of rowTexts) {
    if (chunkLength >= MAX_CHUNK_LENGTH) {
      chunk = []
      chunkLength = 0
      chunks.push(chunk)
    }
    chunk.push(rowText)
    chunkLength += rowText.length
  }
  return chunks
}

export function createRowStorage(storage: KeyValueStorage): RowStorage {
  async function readChunk<Row>(key: string, index: number): Promise<Chunk<Row> | null> {
    try {
      return JSON.parse((await storage.getItem(`${key}.${index}`)) ?? 'null')
    } catch {
      return null
    }
  }

  return {
    async readRows<Row>(key: string) {
      const firstChunk = await readChunk<Row>(key, 0)
      if (!firstChunk) return null
      const rowsByChunk = [firstChunk.rows]
      for (let index = 1; index < firstChunk.chunkCount; index += 1) {
        const chunk = await readChunk<Row>(key, index)
        if (chunk?.writeId !== firstChunk.writeId) return null
        rowsByChunk.push(chunk.rows)
      }
      return rowsByChunk.flat()
    },

    async writeRows(key, rows) {
      const writeId = Math.random()
      const chunks = splitIntoChunks(rows.map((row) => JSON.stringify(row)))
      for (const [index, rowTexts] of chunks.entries()) {
        const text = `{"writeId":${writeId},"chunkCount":${chunks.length},"rows":[${rowTexts.join(',')}]}`
        await storage.setItem(`${key}.${index}`, text)
      }
      for (let index = chunks.length; await readChunk(key, index); index += 1)
        await storage.removeItem(`${key}.${index}`)
    },
  }
}

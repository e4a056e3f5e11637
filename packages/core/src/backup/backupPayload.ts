import { z } from 'zod'
import { CLOUD_ENVIRONMENTS } from '../model/cloud'
import { ITEM_KINDS } from '../model/item'
import { BackupFileError } from './BackupFileError'

export const LINE_FEED = 0x0a

const manifestSchema = z.object({
  /** Epoch milliseconds. */
  createdAt: z.number(),
  environment: z.enum(CLOUD_ENVIRONMENTS),
  vaultName: z.string(),
  /** Null for a vault that was opened by its URI. */
  subscriptionId: z.string().nullable(),
  location: z.string().nullable(),
  /** False when something that the user asked for could not be backed up. */
  isComplete: z.boolean(),
})

const entrySchema = z.object({ kind: z.enum(ITEM_KINDS), name: z.string().min(1), blob: z.string().min(1) })

export type BackupManifest = z.infer<typeof manifestSchema>
export type BackupEntry = z.infer<typeof entrySchema>

export interface Backup {
  manifest: BackupManifest
  entries: BackupEntry[]
}

/** JSON Lines: the manifest, then one line per item. No string then has the size of the whole file. */
export function encodePayload({ manifest, entries }: Backup): Uint8Array<ArrayBuffer> {
  const encoder = new TextEncoder()
  const lines = [manifest, ...entries].map((record) => encoder.encode(`${JSON.stringify(record)}\n`))
  const payload = new Uint8Array(lines.reduce((byteCount, line) => byteCount + line.length, 0))
  let offset = 0
  for (const line of lines) {
    payload.set(line, offset)
    offset += line.length
  }
  return payload
}

export function parseJsonLine<Record>(line: Uint8Array, schema: z.ZodType<Record>): Record {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(line)))
  } catch {
    throw new BackupFileError('damaged')
  }
}

export function decodePayload(payload: Uint8Array): Backup {
  const lines: Uint8Array[] = []
  for (let start = 0; start < payload.length;) {
    const end = payload.indexOf(LINE_FEED, start)
    if (end === -1) throw new BackupFileError('damaged')
    lines.push(payload.subarray(start, end))
    start = end + 1
  }
  const [manifestLine, ...entryLines] = lines
  if (!manifestLine) throw new BackupFileError('damaged')
  return {
    manifest: parseJsonLine(manifestLine, manifestSchema),
    entries: entryLines.map((line) => parseJsonLine(line, entrySchema)),
  }
}

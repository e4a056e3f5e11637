export const MAX_SECRET_BYTES = 25 * 1024

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length
}

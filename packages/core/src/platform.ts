/** The platform capabilities that core code receives from an entry point. */

export type FetchFunction = (url: string, init?: RequestInit) => Promise<Response>

export type WebCrypto = Pick<Crypto, 'getRandomValues' | 'randomUUID' | 'subtle'>

export interface Base64Codec {
  /** Returns standard, padded base64. */
  encode(bytes: Uint8Array): string
  /** Accepts standard, padded base64. */
  decode(text: string): Uint8Array<ArrayBuffer>
}

export interface Clock {
  /** Wall-clock time in epoch milliseconds. The user can change it. */
  getTime(): number
  /** Milliseconds since an arbitrary origin. Never decreases. */
  getMonotonicTime(): number
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
}

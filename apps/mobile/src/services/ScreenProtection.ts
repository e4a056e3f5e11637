export interface ScreenProtection {
  /** Blocks screenshots and recordings until every `key` has been released. */
  preventCapture(key: string): Promise<void>
  allowCapture(key: string): Promise<void>
}

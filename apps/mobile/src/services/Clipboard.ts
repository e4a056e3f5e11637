export interface Clipboard {
  setText(text: string): Promise<void>
  /** Marks the clip as sensitive and local to the device. It expires after `lifetimeMs` unless it has been replaced. */
  setSensitiveText(text: string, lifetimeMs: number): Promise<void>
}

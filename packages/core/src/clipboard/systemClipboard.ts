/** What the app needs on a system that cannot expire a clip. iOS has no counterpart: reading there prompts the user. */
export interface ManualExpiry {
  /** Empties the clipboard after `delayMs`, whatever it holds, also when the app is suspended. Replaces an earlier alarm. */
  scheduleAlarm(delayMs: number): void
  cancelAlarm(): void
  /** Resolves to the empty string while the app does not have the input focus. */
  getText(): Promise<string>
  /** Calls `listener` when the clip changes while the app has the input focus, and when it gains the focus. */
  subscribe(listener: () => void): () => void
}

/** The operating system's clipboard. */
export interface SystemClipboard {
  setText(text: string): Promise<void>
  /** Marks the clip as sensitive and local. `expiresAt` is in epoch milliseconds, and only iOS applies it. */
  setSensitiveText(text: string, expiresAt: number): Promise<void>
  clear(): Promise<void>
  /** Null on iOS. */
  manualExpiry: ManualExpiry | null
}

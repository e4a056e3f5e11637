import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

export interface AndroidSecurityModule {
  scheduleClipboardAlarm(delayMs: number): void
  cancelClipboardAlarm(): void
  clearClipboard(): Promise<void>
  /** Milliseconds since boot, including deep sleep. */
  getElapsedRealtime(): number
}

/** The local module in `modules/keystow-security`. Null on iOS. */
export const androidSecurityModule: AndroidSecurityModule | null =
  Platform.OS === 'android' ? requireNativeModule<AndroidSecurityModule>('KeystowSecurity') : null

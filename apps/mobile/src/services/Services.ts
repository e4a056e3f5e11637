import type {
  Account,
  Authorization,
  Base64Codec,
  Clock,
  CloudEnvironment,
  FetchFunction,
  KeyValueStorage,
  WebCrypto,
} from '@keystow/core'
import type { TimedClipboard } from '@keystow/core/clipboard'
import { type ComponentType, createContext, use } from 'react'
import type { Connectivity } from './Connectivity'
import type { DateTimePickerProps } from './DateTimePicker'
import type { Files } from './Files'
import type { Notifications } from './Notifications'
import type { OnDeviceModel } from './OnDeviceModel'
import type { ScreenProtection } from './ScreenProtection'
import type { UserAuthentication } from './UserAuthentication'

export interface DemoCloud {
  account: Account
  refreshToken: string
  fetch: FetchFunction
}

/** Everything that differs between a phone, the dev entry and a test. An entry point passes it in. */
export interface Services {
  fetch: FetchFunction
  authorization: Authorization
  /** The app registrations that this build ships with. */
  builtInClientIds: Partial<Record<CloudEnvironment, string>>
  userAuthentication: UserAuthentication
  /** The keychain. */
  secureStorage: KeyValueStorage
  storage: KeyValueStorage
  clipboard: TimedClipboard
  crypto: WebCrypto
  base64: Base64Codec
  files: Files
  notifications: Notifications
  connectivity: Connectivity
  clock: Clock
  screenProtection: ScreenProtection
  onDeviceModel: OnDeviceModel
  /** Makes keyboards and system pickers follow the app's appearance setting. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void
  DateTimePicker: ComponentType<DateTimePickerProps>
  loadDemoCloud(): Promise<DemoCloud>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = use(ServicesContext)
  if (!services) throw new Error('useServices requires a ServicesContext')
  return services
}

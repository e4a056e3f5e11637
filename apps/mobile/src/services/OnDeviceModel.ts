export type { OnDeviceModel } from '@keystow/core/assistant'

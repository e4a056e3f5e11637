export interface OnDeviceModel {
  isAvailable(): Promise<boolean>
}

export interface Option<Value> {
  value: Value
  label: string
  /** For a disabled option, the reason. */
  description?: string
  isDisabled?: boolean
}

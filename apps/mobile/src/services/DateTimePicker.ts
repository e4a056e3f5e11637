export interface DateTimePickerProps {
  title: string
  /** Epoch milliseconds. */
  initialTime: number
  onSelect(time: number): void
  onCancel(): void
}

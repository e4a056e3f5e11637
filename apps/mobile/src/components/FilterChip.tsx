import { chipTargetStyle, Icon, type Option, RadioRows, Sheet, Text, Touchable, XStack } from '@keystow/ui'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import { type ReactNode, useState } from 'react'

interface FilterChipProps<Value> {
  /** The title of the sheet. */
  label: string
  /** The first option is the default. The chip is filled while another one is selected. */
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

/** A chip that shows the selected option and opens a sheet with all of them. */
export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selectedLabel = options.find((option) => option.value === value)?.label
  const isDefault = options[0]?.value === value
  const color = isDefault ? 'text' : 'background'

  function selectValue(nextValue: Value): void {
    setIsOpen(false)
    onChange(nextValue)
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${selectedLabel}`} onPress={() => setIsOpen(true)} style={chipTargetStyle}>
        <XStack
          gap="1"
          pl="3.5"
          pr="2.5"
          py={7}
          rounded="full"
          borderWidth={1}
          borderColor={isDefault ? 'line' : 'text'}
          backgroundColor={isDefault ? 'background' : 'text'}
        >
          <Text variant="captionStrong" color={color}>
            {selectedLabel}
          </Text>
          <Icon icon={ChevronDownIcon} size={16} color={color} />
        </XStack>
      </Touchable>
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RadioRows label={label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  )
}

import CircleIcon from 'lucide-react-native/icons/circle'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import SquareIcon from 'lucide-react-native/icons/square'
import SquareCheckIcon from 'lucide-react-native/icons/square-check'
import type { ReactNode } from 'react'
import { Icon } from '../base/Icon'
import { YStack } from '../base/Stacks'
import { ListRow, type ListRowProps } from '../lists/ListRow'
import { RowGroup } from '../lists/RowGroup'
import type { Option } from './Option'

const CHOICE_ICONS = {
  radio: { checked: CircleCheckIcon, unchecked: CircleIcon },
  checkbox: { checked: SquareCheckIcon, unchecked: SquareIcon },
}

interface ChoiceRowProps extends ListRowProps {
  role: 'radio' | 'checkbox'
  isChecked: boolean
}

export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactNode {
  const icon = CHOICE_ICONS[rowProps.role][isChecked ? 'checked' : 'unchecked']
  return (
    <ListRow
      aria-checked={isChecked}
      trailing={<Icon icon={icon} size={22} color={isChecked ? 'accent' : 'outline'} />}
      {...rowProps}
    />
  )
}

interface RadioRowsProps<Value> {
  /** Read by screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}

/** A choice whose options need a line of explanation each. */
export function RadioRows<Value>({ label, options, value, onChange }: RadioRowsProps<Value>): ReactNode {
  return (
    <YStack role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option.label}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isDisabled={option.isDisabled}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </YStack>
  )
}

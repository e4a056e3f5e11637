import { useLingui } from '@lingui/react/macro'
import EllipsisIcon from 'lucide-react-native/icons/ellipsis'
import { type ReactNode, useState } from 'react'
import type { IconComponent } from '../base/Icon'
import { IconButton, type IconButtonProps } from '../base/IconButton'
import { ListRow } from '../lists/ListRow'
import { RowGroup } from '../lists/RowGroup'
import { Sheet, type SheetProps } from './Sheet'

export interface MenuAction {
  label: string
  /** For a disabled action, the reason. */
  description?: string
  icon: IconComponent
  isDestructive?: boolean
  isDisabled?: boolean
  onPress(): unknown
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  actions: readonly MenuAction[]
  /** Shown above the actions. */
  children?: ReactNode
}

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {children}
      <RowGroup>
        {actions.map(({ label, description, icon, isDestructive, isDisabled, onPress }) => (
          <ListRow
            key={`${label}/${description}`}
            title={label}
            subtitle={description}
            icon={icon}
            tone={isDestructive ? 'danger' : 'accent'}
            trailing={null}
            isDisabled={isDisabled}
            onPress={() => {
              sheetProps.onClose()
              onPress()
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

interface MenuButtonProps extends Pick<IconButtonProps, 'variant'> {
  title: string
  /** Read by screen readers. Set it where a tablet shows the button beside another menu. */
  label?: string
  actions: readonly MenuAction[]
}

export function MenuButton({ title, label, actions, variant }: MenuButtonProps): ReactNode {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        label={label ?? t`More actions`}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet title={title} actions={actions} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  )
}

import { ListRow, RowGroup } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import FileCheckIcon from 'lucide-react-native/icons/file-check'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import FileXIcon from 'lucide-react-native/icons/file-x'
import type { ReactNode } from 'react'

interface FileRowProps {
  fileName: string | undefined
  /** The accepted formats, shown until a file is chosen. */
  hint?: string
  isRefused: boolean
  isDisabled: boolean
  onPress(): unknown
}

export function FileRow({ fileName, hint, isRefused, ...rowProps }: FileRowProps): ReactNode {
  const { t } = useLingui()
  const fileIcon = isRefused ? FileXIcon : FileCheckIcon
  return (
    <RowGroup>
      <ListRow
        icon={fileName ? fileIcon : FileUpIcon}
        tone={fileName && isRefused ? 'danger' : 'certificate'}
        title={fileName ?? t`Choose file`}
        subtitle={fileName ? t`Choose another file` : hint}
        {...rowProps}
      />
    </RowGroup>
  )
}

import { ListRow, RowGroup } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import FileCheckIcon from 'lucide-react-native/icons/file-check'
import FileUpIcon from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'

interface FileRowProps {
  fileName: string | undefined
  /** The accepted formats, shown until a file is chosen. */
  hint?: string
  isDisabled: boolean
  onPress(): unknown
}

export function FileRow({ fileName, hint, ...rowProps }: FileRowProps): ReactNode {
  const { t } = useLingui()
  return (
    <RowGroup>
      <ListRow
        icon={fileName ? FileCheckIcon : FileUpIcon}
        tone="certificate"
        title={fileName ?? t`Choose file`}
        subtitle={fileName ? t`Choose another file` : hint}
        {...rowProps}
      />
    </RowGroup>
  )
}

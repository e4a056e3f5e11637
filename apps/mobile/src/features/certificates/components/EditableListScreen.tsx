import type { KnownVault } from '@keystow/core'
import { GroupedList, type IconComponent, ListRow, StateView } from '@keystow/ui'
import { router } from 'expo-router'
import PlusIcon from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { ErrorNotice, RequestFallback } from '../../../components/errors/ErrorViews'
import type { Request } from '../../../components/hooks/useRequest'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { getVaultHref } from '../../../components/navigation/navigation'
import { Screen } from '../../../components/navigation/Screen'

interface Entry {
  /** The editor's `id` parameter. */
  id: string
  title: string
  subtitle: string
}

interface EditableListScreenProps {
  vault: KnownVault
  title: string
  icon: IconComponent
  request: Request<Entry[]>
  editorSubpath: string
  addLabel: string
  emptyTexts: { title: string; message: string }
}

/** A vault's issuers or contacts. A row and the footer's button open the editor. */
export function EditableListScreen({
  vault,
  title,
  icon,
  request,
  editorSubpath,
  addLabel,
  emptyTexts,
}: EditableListScreenProps): ReactNode {
  const { data: entries, error, reload } = request
  const openEditor = (query = ''): void => router.navigate(getVaultHref(vault.name, editorSubpath + query))
  return (
    <Screen
      title={title}
      subtitle={vault.name}
      isScrollable={false}
      accessory={entries && error && <ErrorNotice tone="warning" error={error} onRetry={reload} />}
      footer={entries && <WriteButton icon={PlusIcon} label={addLabel} onPress={() => openEditor()} />}
    >
      <GroupedList
        groups={[{ key: 'entries', rows: entries ?? [] }]}
        getRowKey={({ id }) => id}
        renderRow={({ id, ...texts }) => (
          <ListRow
            icon={icon}
            tone="certificate"
            {...texts}
            onPress={() => openEditor(`?${new URLSearchParams({ id })}`)}
          />
        )}
        emptyState={
          entries ? (
            <StateView icon={icon} tone="certificate" {...emptyTexts} />
          ) : (
            <RequestFallback request={request} rowCount={2} />
          )
        }
        onRefresh={reload}
      />
    </Screen>
  )
}

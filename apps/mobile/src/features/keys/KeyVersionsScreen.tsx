import type { ItemVersion } from '@keystow/core'
import type { MenuAction } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { router } from 'expo-router'
import FlaskConicalIcon from 'lucide-react-native/icons/flask-conical'
import type { ReactNode } from 'react'
import { VersionListScreen } from '../../components/items/VersionListScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { getItemHref } from '../../components/navigation/navigation'
import { KeyVersionDetails } from './components/KeyVersionDetails'

export function KeyVersionsScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const getActions = ({ version, enabled }: ItemVersion): MenuAction[] => [
    {
      label: t`Use in the playground`,
      description: enabled ? undefined : t`Enable this version first`,
      icon: FlaskConicalIcon,
      isDisabled: !enabled,
      onPress: () => router.navigate(getItemHref(item, `/playground?${new URLSearchParams({ version })}`)),
    },
  ]

  return (
    <VersionListScreen
      vault={vault}
      item={item}
      getActions={getActions}
      renderDetails={({ version }) => <KeyVersionDetails vault={vault} item={item} versionId={version} />}
    />
  )
}

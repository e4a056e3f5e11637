import { isVaultError } from '@keystow/core'
import type { ParsedVaultUri, VaultUriTarget } from '@keystow/core/search'
import { ListRow, MessageBox, RowGroup, Section, Spinner, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import GlobeIcon from 'lucide-react-native/icons/globe'
import UnlinkIcon from 'lucide-react-native/icons/unlink'
import VaultIcon from 'lucide-react-native/icons/vault'
import type { ReactNode } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { getEnvironmentLabel, getKindLabel } from '../../../components/format/labels'
import { ITEM_APPEARANCE } from '../../../components/items/itemAppearance'
import { useIsOffline, useScope } from '../../../stores/useScope'
import type { UriOpener } from '../useUriOpener'

function UriTarget({ target, opener }: { target: VaultUriTarget; opener: UriOpener }): ReactNode {
  const { t } = useLingui()
  const isOffline = useIsOffline()
  const { vaultName, item } = target
  const kindLabel = item && getKindLabel(item.kind)
  // The host name of a vault that does not exist fails like a lost connection.
  const isHostUnknown = isVaultError(opener.error, 'unreachable') && !isOffline
  const openTarget = (): Promise<void> => opener.open(target)

  return (
    <Section title={t`Open by URI`}>
      <RowGroup>
        <ListRow
          {...(item ? ITEM_APPEARANCE[item.kind] : { icon: VaultIcon })}
          title={item?.name ?? vaultName}
          subtitle={item ? t`${kindLabel} in ${vaultName}` : t`Vault`}
          trailing={opener.isPending ? <Spinner /> : undefined}
          onPress={openTarget}
        />
      </RowGroup>
      {isHostUnknown ? (
        <MessageBox
          isAlert
          tone="danger"
          title={t`No vault answers at this address`}
          message={t`Check the spelling of ${vaultName}. A private vault may need your VPN.`}
          action={{ label: t`Try again`, onPress: openTarget }}
        />
      ) : (
        <ActionNotice action={{ ...opener, retry: openTarget }} />
      )}
    </Section>
  )
}

export function UriResult({ uri, opener }: { uri: ParsedVaultUri; opener: UriOpener }): ReactNode {
  const { t } = useLingui()
  const { vaultHostSuffix } = useScope().cloud

  switch (uri.status) {
    case 'valid':
      return <UriTarget target={uri.target} opener={opener} />
    case 'otherCloud': {
      const cloudName = getEnvironmentLabel(uri.environment)
      return (
        <StateView
          icon={GlobeIcon}
          tone="warning"
          title={t`This vault is in another cloud`}
          message={t`It belongs to the ${cloudName} cloud. Switch to an account there in Settings, then paste it again.`}
        />
      )
    }
    case 'unknownHost':
      return (
        <StateView
          icon={UnlinkIcon}
          tone="warning"
          title={t`This isn't a vault address`}
          message={t`A vault's URI looks like https://name.${vaultHostSuffix}. Nothing was sent to this address.`}
        />
      )
    case 'invalidPath':
      return (
        <StateView
          icon={UnlinkIcon}
          tone="warning"
          title={t`This URI names no item`}
          message={t`After the vault's address comes /secrets, /keys or /certificates, and then the item's name.`}
        />
      )
  }
}

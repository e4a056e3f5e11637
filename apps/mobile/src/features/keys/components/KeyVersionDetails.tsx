import type { KeyVersion } from '@keystow/core/keys'
import { Chip, InfoRow, RowGroup, Section, XStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ErrorNotice, LoadingState } from '../../../components/errors/ErrorViews'
import type { ItemScreenProps } from '../../../components/navigation/ItemRoute'
import { describeKeyType } from '../keyLabels'
import { useKeyVersion } from '../keyRequests'
import { usePublicKeyActions } from '../usePublicKeyActions'
import { OperationBadges } from './OperationBadges'

function PublicKeyChips({ keyVersion }: { keyVersion: KeyVersion }): ReactNode {
  const { t } = useLingui()
  const actions = usePublicKeyActions(keyVersion)
  if (actions.length === 0) return null
  return (
    <Section title={t`Public key`}>
      <XStack columnGap="2" flexWrap="wrap">
        {actions.map(({ label, onPress }) => (
          <Chip key={label} label={label} onPress={onPress} />
        ))}
      </XStack>
    </Section>
  )
}

/** The type, operations and public key of one version, for its sheet. */
export function KeyVersionDetails({ versionId, ...itemProps }: ItemScreenProps & { versionId: string }): ReactNode {
  const { t } = useLingui()
  const { data: keyVersion, error, reload } = useKeyVersion(itemProps, versionId)
  if (error) return <ErrorNotice tone="warning" error={error} onRetry={reload} />
  if (!keyVersion) return <LoadingState rowCount={2} />
  return (
    <>
      <RowGroup>
        <InfoRow label={t`Type`}>{describeKeyType(keyVersion)}</InfoRow>
        <InfoRow label={t`Operations`}>
          <OperationBadges operations={keyVersion.operations} />
        </InfoRow>
      </RowGroup>
      <PublicKeyChips keyVersion={keyVersion} />
    </>
  )
}

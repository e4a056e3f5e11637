import { getAvailableOperations, getHashName, type PlaygroundInput } from '@keystow/core/keys'
import { Button, IconButton, InfoRow, MessageBox, RowGroup, Section } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { useCopyText } from '../../components/hooks/useCopyText'
import { formatVersionId } from '../../components/items/VersionRow'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { OutputPanel } from './components/OutputPanel'
import { describeKeyType, getOperationLabel } from './keyLabels'
import { getOutputLabel, toInverseInput } from './playgroundForm'
import type { CompletedRun } from './usePlaygroundRun'

function Outcome({ run: { input, result } }: { run: CompletedRun }): ReactNode {
  const { t } = useLingui()
  if ('bytes' in result) {
    return (
      <OutputPanel
        label={getOutputLabel(input.operation)}
        bytes={result.bytes}
        isPlaintext={result.type === 'plaintext'}
      />
    )
  }
  if (result.type === 'verification' && result.isValid) {
    return (
      <MessageBox
        isAlert
        tone="success"
        title={t`The signature is valid`}
        message={t`This version signed this message.`}
      />
    )
  }
  const decryptionTitle = input.operation === 'unwrapKey' ? t`Couldn't unwrap this key` : t`Couldn't decrypt this`
  return (
    <MessageBox
      isAlert
      tone="danger"
      title={result.type === 'verification' ? t`The signature isn't valid` : decryptionTitle}
      message={t`The input was changed, or it comes from another key, version or algorithm.`}
    />
  )
}

function DigestRow({ digest, algorithm }: { digest: Uint8Array; algorithm: string }): ReactNode {
  const { t } = useLingui()
  const copyText = useCopyText()
  const hashName = getHashName(algorithm)
  const hexDigest = Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('')
  return (
    <InfoRow
      isMonospace
      label={t`${hashName} digest, in hex`}
      action={
        <IconButton variant="plain" icon={CopyIcon} label={t`Copy the digest`} onPress={() => copyText(hexDigest)} />
      }
    >
      {hexDigest.replace(/.{8}(?!$)/g, '$& ')}
    </InfoRow>
  )
}

interface PlaygroundResultScreenProps {
  run: CompletedRun
  /** Returns to the form, which then holds `input`. */
  onEdit(input: PlaygroundInput): void
  /** As `onEdit`, with the input of the inverse operation. */
  onCarry(input: PlaygroundInput): void
}

/** Replaces the form, so that the result is in view on a small phone. */
export function PlaygroundResultScreen({ run, onEdit, onCarry }: PlaygroundResultScreenProps): ReactNode {
  const { t } = useLingui()
  const { base64 } = useServices()
  const { keyVersion, input, result } = run
  const inverseInput = toInverseInput(base64, input, result)
  const isInverseAvailable =
    inverseInput !== null && getAvailableOperations(keyVersion).includes(inverseInput.operation)
  const inverseLabel = getOperationLabel(inverseInput?.operation ?? '')

  const editButton = (
    <Button
      key="edit"
      variant={isInverseAvailable ? 'secondary' : 'primary'}
      label={t`Edit input`}
      onPress={() => onEdit(input)}
    />
  )
  return (
    <Screen
      title={t`Playground`}
      subtitle={keyVersion.metadata.name}
      onBack={() => onEdit(input)}
      footer={
        isInverseAvailable
          ? [editButton, <Button key="inverse" label={t`${inverseLabel} this`} onPress={() => onCarry(inverseInput)} />]
          : editButton
      }
    >
      <Outcome run={run} />
      <Section title={t`Details`}>
        <RowGroup>
          {'digest' in result && <DigestRow digest={result.digest} algorithm={input.algorithm} />}
          <InfoRow label={t`Operation`}>{getOperationLabel(input.operation)}</InfoRow>
          <InfoRow label={t`Algorithm`}>{input.algorithm}</InfoRow>
          <InfoRow label={t`Key`}>{describeKeyType(keyVersion)}</InfoRow>
          <InfoRow isMonospace label={t`Version`}>
            {formatVersionId(keyVersion.metadata.version)}
          </InfoRow>
        </RowGroup>
      </Section>
    </Screen>
  )
}

import { findUsageRestriction, type PlaygroundInput } from '@keystow/core/keys'
import { MessageBox } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { ActionNotice, RequestFallback } from '../../components/errors/ErrorViews'
import { useForm } from '../../components/forms/useForm'
import { useNow } from '../../components/hooks/useNow'
import { useItemVersions } from '../../components/items/useItemVersions'
import { WriteButton } from '../../components/navigation/FormScreen'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { useCaptureProtection } from '../security'
import { PlaygroundFields } from './components/PlaygroundFields'
import { RestrictionNotice } from './components/RestrictionNotice'
import { VersionField } from './components/VersionField'
import { useKeyVersion } from './keyRequests'
import { PlaygroundResultScreen } from './PlaygroundResultScreen'
import { fitInputToKey, INITIAL_INPUT, validateInput } from './playgroundForm'
import { useClearOnExit } from './useClearOnExit'
import { usePlaygroundRun } from './usePlaygroundRun'

export function PlaygroundScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const { base64 } = useServices()
  const now = useNow()
  const [versionId, setVersionId] = useState(useLocalSearchParams<{ version?: string }>().version ?? '')
  const history = useItemVersions({ vault, item })
  const keyRequest = useKeyVersion({ vault, item }, versionId)
  const playground = usePlaygroundRun(vault)
  const keyVersion = keyRequest.data
  useCaptureProtection(true)

  const form = useForm<PlaygroundInput>({
    initialValues: INITIAL_INPUT,
    validate(values) {
      const fittedValues = keyVersion && fitInputToKey(values, keyVersion)
      return fittedValues ? validateInput(base64, keyVersion, fittedValues) : {}
    },
    onSubmit: (): unknown => keyVersion && input && playground.run(keyVersion, input),
  })
  const input = keyVersion && fitInputToKey(form.values, keyVersion)
  const restriction = input && findUsageRestriction(keyVersion.metadata, input.operation, now)

  function editInput(values: PlaygroundInput): void {
    form.resetForm({ values })
    playground.clearResult()
  }

  const clearInputOnExit = useClearOnExit(() => editInput({ ...form.values, text: '' }))

  function carryOutput(values: PlaygroundInput): void {
    // Plaintext stays as guarded in the input field as it was in the result.
    if (playground.completedRun?.result.type === 'plaintext') clearInputOnExit()
    editInput(values)
  }

  if (playground.completedRun) {
    return <PlaygroundResultScreen run={playground.completedRun} onEdit={editInput} onCarry={carryOutput} />
  }
  return (
    <Screen
      title={t`Playground`}
      subtitle={item.name}
      accessory={<ActionNotice action={{ ...playground, retry: async () => void (await form.submitForm()) }} />}
      footer={
        <WriteButton
          label={t`Run`}
          isDisabled={!input || Boolean(restriction)}
          isLoading={playground.isPending}
          onPress={form.submitForm}
        />
      }
    >
      {restriction && <RestrictionNotice restriction={restriction} />}
      {!keyVersion && <RequestFallback request={keyRequest} rowCount={4} />}
      {input && <PlaygroundFields form={form} input={input} keyVersion={keyVersion} />}
      {input === null && (
        <MessageBox
          title={t`Nothing to run with this version`}
          message={t`The playground needs an RSA or EC key that may encrypt, decrypt, sign, verify, wrap or unwrap.`}
        />
      )}
      <VersionField history={history} value={versionId} onChange={setVersionId} />
    </Screen>
  )
}

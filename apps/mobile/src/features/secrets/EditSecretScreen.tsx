import { readCurrentSecret } from '@keystow/core/secrets'
import { Button, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import LockIcon from 'lucide-react-native/icons/lock'
import ScanFaceIcon from 'lucide-react-native/icons/scan-face'
import type { ReactNode } from 'react'
import { RequestFallback } from '../../components/errors/ErrorViews'
import { useAction } from '../../components/hooks/useAction'
import { useRequest } from '../../components/hooks/useRequest'
import type { ItemScreenProps } from '../../components/navigation/ItemRoute'
import { Screen } from '../../components/navigation/Screen'
import { useScope } from '../../stores/useScope'
import { useAuthenticate, useRevealedValue } from '../security'
import { EditSecretForm } from './components/EditSecretForm'

/** Authenticates on opening, so that a deep link cannot skip the prompt. */
export function EditSecretScreen({ vault, item }: ItemScreenProps): ReactNode {
  const { t } = useLingui()
  const { api } = useScope()
  const authenticate = useAuthenticate()
  const [isRevealed, setIsRevealed] = useRevealedValue<true>()
  const { name } = item

  async function requestAccess(): Promise<boolean> {
    const hasPassed = await authenticate(t`Edit ${name}`)
    if (hasPassed) setIsRevealed(true)
    return hasPassed
  }

  const reveal = useAction(requestAccess)
  const request = useRequest(name, async () => ((await requestAccess()) ? readCurrentSecret(api, vault, name) : null))

  if (request.data) {
    return <EditSecretForm vault={vault} secret={request.data} isRevealed={isRevealed !== null} onReveal={reveal.run} />
  }
  return (
    <Screen title={t`Edit secret`} subtitle={name}>
      {request.isLoading || request.error ? (
        <RequestFallback request={request} rowCount={3} />
      ) : (
        <StateView icon={LockIcon} title={t`Confirm that it's you`} message={t`The editor shows the current value.`}>
          <Button icon={ScanFaceIcon} label={t`Unlock`} onPress={request.reload} />
        </StateView>
      )}
    </Screen>
  )
}

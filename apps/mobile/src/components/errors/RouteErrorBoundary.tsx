import { Button, Page, StateView } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { goBack } from '../navigation/navigation'

/** Shows nothing of the error, because its message may quote a value. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui()
  return (
    <Page>
      <StateView
        icon={CircleAlertIcon}
        tone="danger"
        title={t`This screen stopped working`}
        message={t`Open it again, or go back.`}
      >
        <Button label={t`Try again`} onPress={retry} />
        <Button variant="secondary" label={t`Go back`} onPress={goBack} />
      </StateView>
    </Page>
  )
}

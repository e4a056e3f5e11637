import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import type { Action, ActionStatus } from '../../../components/hooks/useAction'
import { WriteButton } from '../../../components/navigation/FormScreen'
import { Screen, type ScreenProps } from '../../../components/navigation/Screen'

interface EditorScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'children'> {
  save: ActionStatus
  /** Omitted for a new entry. */
  deletion?: Action<[]>
  onSubmit(): Promise<unknown>
}

/** `FormScreen` with Delete beside Save. */
export function EditorScreen({ save, deletion, onSubmit, ...screenProps }: EditorScreenProps): ReactNode {
  const { t } = useLingui()
  async function submitForm(): Promise<void> {
    deletion?.clearError()
    await onSubmit()
  }

  return (
    <Screen
      accessory={<ActionNotice action={deletion?.error ? deletion : { ...save, retry: submitForm }} />}
      footer={[
        deletion && (
          <WriteButton
            key="delete"
            variant="danger"
            label={t`Delete`}
            isDisabled={save.isPending}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
        ),
        <WriteButton
          key="save"
          label={t`Save`}
          isDisabled={deletion?.isPending}
          isLoading={save.isPending}
          onPress={submitForm}
        />,
      ]}
      {...screenProps}
    />
  )
}

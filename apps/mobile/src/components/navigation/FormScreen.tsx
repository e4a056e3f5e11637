import { Button, type ButtonProps } from '@keystow/ui'
import type { ReactNode } from 'react'
import { useIsOffline } from '../../stores/useScope'
import { ActionNotice } from '../errors/ErrorViews'
import type { ActionStatus } from '../hooks/useAction'
import { Screen, type ScreenProps } from './Screen'

/** A button that writes to Azure. It is disabled while the device is offline. */
export function WriteButton({ isDisabled, ...props }: ButtonProps): ReactNode {
  const isOffline = useIsOffline()
  return <Button {...props} isDisabled={isDisabled || isOffline} />
}

interface FormScreenProps extends Omit<ScreenProps, 'footer' | 'accessory'> {
  submitLabel: string
  /** Validates the form and runs `save`. Also called to retry, so that a retry sends what the form holds now. */
  onSubmit(): Promise<unknown>
  save: ActionStatus
  /** Replaces the default notice for the state of `save`. */
  notice?: ReactNode
}

/** A form with one submit button. A failed save shows above that button, wherever the form is scrolled to. */
export function FormScreen({ submitLabel, onSubmit, save, notice, ...screenProps }: FormScreenProps): ReactNode {
  const retry = async (): Promise<void> => void (await onSubmit())
  return (
    <Screen
      accessory={notice ?? <ActionNotice action={{ ...save, retry }} />}
      footer={<WriteButton label={submitLabel} isLoading={save.isPending} onPress={onSubmit} />}
      isInert={save.isPending}
      {...screenProps}
    />
  )
}

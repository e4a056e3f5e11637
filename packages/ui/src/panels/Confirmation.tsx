import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useLingui } from '@lingui/react/macro'
import { createContext, type ReactNode, use, useState } from 'react'
import { Button } from '../base/Button'
import { ButtonRow } from '../base/ButtonRow'
import { Text } from '../base/Text'
import { TextField } from '../forms/TextField'
import { Sheet } from './Sheet'

export interface ConfirmationOptions {
  /** Names the object, as in "Delete smtp-password?". */
  title: string
  /** States the consequence. */
  message: string
  /** Shown below the message, such as a summary of the change. */
  content?: ReactNode
  confirmLabel: string
  /** Null for a notice that has only one button. */
  cancelLabel?: string | null
  isDestructive?: boolean
  /** The name that the user must type before confirming. */
  requiredText?: string
}

type Confirm = (options: ConfirmationOptions) => Promise<boolean>

interface ConfirmationRequest extends ConfirmationOptions {
  id: number
  resolve(isConfirmed: boolean): void
}

const ConfirmContext = createContext<Confirm | null>(null)

/** Returns a function that asks in a sheet and resolves to the answer. Dismissing the sheet answers false. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext)
  if (!confirm) throw new Error('useConfirm requires an OverlayProvider')
  return confirm
}

function ConfirmationSheet({ request }: { request: ConfirmationRequest }): ReactNode {
  const { t } = useLingui()
  const { title, message, content, confirmLabel, cancelLabel, isDestructive, requiredText, resolve } = request
  const [isOpen, setIsOpen] = useState(true)
  const [typedText, setTypedText] = useState('')
  const isTextMissing = requiredText !== undefined && typedText.trim().toLowerCase() !== requiredText.toLowerCase()

  function closeSheet(isConfirmed: boolean): void {
    setIsOpen(false)
    resolve(isConfirmed)
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={() => closeSheet(false)}>
      <Text color="secondary">{message}</Text>
      {content}
      {requiredText !== undefined && (
        // Uncontrolled, because the sheet's portal delivers a new `value` one render late.
        <TextField label={t`Type the name to confirm`} placeholder={requiredText} onChangeText={setTypedText} />
      )}
      <ButtonRow>
        {cancelLabel !== null && (
          <Button variant="secondary" label={cancelLabel ?? t`Cancel`} onPress={() => closeSheet(false)} />
        )}
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isDisabled={isTextMissing}
          onPress={() => closeSheet(true)}
        />
      </ButtonRow>
    </Sheet>
  )
}

/** Also hosts all sheets, inside its context, so that a sheet's content can ask for a confirmation. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null)
  const [confirm] = useState<Confirm>(
    () => (options: ConfirmationOptions) =>
      new Promise<boolean>((resolve) =>
        setRequest((previousRequest) => {
          previousRequest?.resolve(false)
          return { ...options, resolve, id: (previousRequest?.id ?? 0) + 1 }
        })
      )
  )

  return (
    <ConfirmContext value={confirm}>
      <BottomSheetModalProvider>
        {children}
        {request && <ConfirmationSheet key={request.id} request={request} />}
      </BottomSheetModalProvider>
    </ConfirmContext>
  )
}

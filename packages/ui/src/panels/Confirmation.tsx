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
  /** An answered request stays mounted while its sheet slides away. */
  isOpen: boolean
  resolve(isConfirmed: boolean): void
}

const ConfirmContext = createContext<Confirm | null>(null)
const IsConfirmingContext = createContext(false)

/** True while a confirmation waits for the user's answer. */
export function useIsConfirming(): boolean {
  return use(IsConfirmingContext)
}

/** Returns a function that asks in a sheet and resolves to the answer. Dismissing the sheet answers false. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext)
  if (!confirm) throw new Error('useConfirm requires an OverlayProvider')
  return confirm
}

interface ConfirmationSheetProps {
  request: ConfirmationRequest
  onAnswer(isConfirmed: boolean): void
}

function ConfirmationSheet({ request, onAnswer }: ConfirmationSheetProps): ReactNode {
  const { t } = useLingui()
  const { title, message, content, confirmLabel, cancelLabel, isDestructive, requiredText, isOpen } = request
  const [typedText, setTypedText] = useState('')
  const isTextMissing = requiredText !== undefined && typedText.trim().toLowerCase() !== requiredText.toLowerCase()

  return (
    <Sheet title={title} isOpen={isOpen} onClose={() => onAnswer(false)}>
      <Text color="secondary">{message}</Text>
      {content}
      {requiredText !== undefined && (
        // Uncontrolled, because the sheet's portal delivers a new `value` one render late.
        <TextField label={t`Type the name to confirm`} placeholder={requiredText} onChangeText={setTypedText} />
      )}
      <ButtonRow>
        {cancelLabel !== null && (
          <Button variant="secondary" label={cancelLabel ?? t`Cancel`} onPress={() => onAnswer(false)} />
        )}
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isDisabled={isTextMissing}
          onPress={() => onAnswer(true)}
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
          return { ...options, resolve, isOpen: true, id: (previousRequest?.id ?? 0) + 1 }
        })
      )
  )

  function answerRequest(isConfirmed: boolean): void {
    if (!request) return
    setRequest((current) => (current?.id === request.id ? { ...current, isOpen: false } : current))
    request.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      <BottomSheetModalProvider>
        <IsConfirmingContext value={request?.isOpen ?? false}>{children}</IsConfirmingContext>
        {request && <ConfirmationSheet key={request.id} request={request} onAnswer={answerRequest} />}
      </BottomSheetModalProvider>
    </ConfirmContext>
  )
}

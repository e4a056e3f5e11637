import type { ReactNode } from 'react'
import { ConfirmationProvider } from './Confirmation'
import { ToastProvider } from './Toast'

/** Hosts sheets, confirmations and toasts. Place it inside every context that a sheet's content reads. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastProvider>
      <ConfirmationProvider>{children}</ConfirmationProvider>
    </ToastProvider>
  )
}

import type { CSSProperties, ReactNode } from 'react'
import { useStore } from 'zustand'
import type { LoginPrompt } from './createPreviewEnvironment'

const dialogStyle: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'grid',
  placeContent: 'center',
  gap: 10,
  font: '15px system-ui',
  background: '#F5F7F9',
}
const buttonStyle: CSSProperties = { minHeight: 44, padding: '0 24px', font: 'inherit' }

/** Stands in for the identity provider's page. */
export function TestLoginDialog({ prompt }: { prompt: LoginPrompt }): ReactNode {
  const state = useStore(prompt)
  if (!state) return null
  return (
    <div role="dialog" aria-label="Test login" style={dialogStyle}>
      <h2>Choose a test login</h2>
      {state.logins.map((login) => (
        <button key={login.label} type="button" style={buttonStyle} onClick={() => state.choose(login)}>
          {login.label}
        </button>
      ))}
      <button type="button" style={buttonStyle} onClick={() => state.choose('consentRequired')}>
        Fail with missing admin consent
      </button>
      <button type="button" style={buttonStyle} onClick={() => state.choose('cancel')}>
        Cancel sign-in
      </button>
    </div>
  )
}

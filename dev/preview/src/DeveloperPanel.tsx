import { type FaultType, isWriteRequest } from '@keystow/fake-cloud'
import type { AuthenticationResult } from '@keystow/mobile/src/services/UserAuthentication'
import { type CSSProperties, type ReactNode, useState } from 'react'
import { useStore } from 'zustand'
import type { PreviewEnvironment } from './createPreviewEnvironment'

const FAULT_TYPES: FaultType[] = [
  'slow',
  'timeout',
  'lostResponse',
  'unreachable',
  'unauthorized',
  'claimsChallenge',
  'forbidden',
  'throttled',
  'serverError',
]
const AUTHENTICATION_RESULTS: AuthenticationResult[] = ['passed', 'cancelled', 'unavailable']

const panelStyle: CSSProperties = {
  position: 'fixed',
  top: 0,
  left: '50%',
  translate: '-50%',
  padding: '2px 10px',
  borderRadius: '0 0 8px 8px',
  font: '12px system-ui',
  color: 'white',
  background: '#3A3F46',
}
const formStyle: CSSProperties = { display: 'grid', gap: 8, padding: '8px 0', width: 240, overflowWrap: 'anywhere' }

function renderOptions(values: readonly string[]): ReactNode {
  return values.map((value) => <option key={value}>{value}</option>)
}

export function DeveloperPanel({ environment: { clouds, device } }: { environment: PreviewEnvironment }): ReactNode {
  const { isOffline } = useStore(device.connectivity.store)
  const clip = useStore(device.clipboard.store)
  const [fault, setFault] = useState({ type: 'none', isForNextWrite: false })

  function changeFault(nextFault: typeof fault): void {
    setFault(nextFault)
    const type = FAULT_TYPES.find((candidate) => candidate === nextFault.type)
    for (const { faults } of Object.values(clouds)) {
      faults.clear()
      if (type) faults.add(nextFault.isForNextWrite ? { type, matches: isWriteRequest, count: 1 } : { type })
    }
  }

  return (
    <details id="developer-panel" style={panelStyle}>
      <summary>Developer</summary>
      <div style={formStyle}>
        <label>
          <input
            type="checkbox"
            checked={isOffline}
            onChange={(event) => device.connectivity.setOffline(event.target.checked)}
          />{' '}
          Offline
        </label>
        <label>
          Fault{' '}
          <select value={fault.type} onChange={(event) => changeFault({ ...fault, type: event.target.value })}>
            {renderOptions(['none', ...FAULT_TYPES])}
          </select>
        </label>
        <label>
          <input
            type="checkbox"
            checked={fault.isForNextWrite}
            onChange={(event) => changeFault({ ...fault, isForNextWrite: event.target.checked })}
          />{' '}
          Only the next write
        </label>
        <label>
          Authentication{' '}
          <select onChange={(event) => device.userAuthentication.setResult(event.target.value as AuthenticationResult)}>
            {renderOptions(AUTHENTICATION_RESULTS)}
          </select>
        </label>
        <span>Clipboard: {clip.text || 'empty'}</span>
      </div>
    </details>
  )
}

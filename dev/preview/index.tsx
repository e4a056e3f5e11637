import '@expo/metro-runtime'
import { registerApp } from '@keystow/mobile/src/registerApp'
import type { ReactNode } from 'react'
import { TextInput } from 'react-native'
import { createPreviewEnvironment } from './src/createPreviewEnvironment'
import { DeveloperPanel } from './src/DeveloperPanel'
import { emulateFontScale } from './src/emulateFontScale'
import { TestLoginDialog } from './src/TestLoginDialog'

// The bottom sheet's text input calls this method, which react-native-web has under its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() })

// Run `sessionStorage.fontScale = 2` in the browser's console and reload to see large text.
const fontScale = Number(sessionStorage.getItem('fontScale'))
if (fontScale > 1) emulateFontScale(fontScale)

const environment = createPreviewEnvironment()

// Browser tests reach the fakes through this global.
Object.assign(globalThis, { keystowPreview: environment })

function PreviewTools({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <DeveloperPanel environment={environment} />
      <TestLoginDialog prompt={environment.loginPrompt} />
    </>
  )
}

registerApp(environment.device.services, PreviewTools)

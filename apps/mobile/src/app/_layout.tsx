import { OverlayProvider } from '@keystow/ui'
import { Stack } from 'expo-router/stack'
import type { ReactNode } from 'react'
import { RouteErrorBoundary } from '../components/errors/RouteErrorBoundary'
import { AppProviders } from '../components/shell/AppProviders'
import { AppLockGate } from '../features/security/components/AppLockGate'
import { ClipboardCountdown } from '../features/security/components/ClipboardCountdown'
import { useActiveScope } from '../stores/useScope'

export default function RootLayout(): ReactNode {
  const hasScope = useActiveScope() !== null
  return (
    <AppProviders>
      <AppLockGate>
        <OverlayProvider>
          <ClipboardCountdown>
            <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={RouteErrorBoundary}>
              <Stack.Protected guard={hasScope} redirectTo="welcome">
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={!hasScope} redirectTo="(app)">
                <Stack.Screen name="welcome" />
              </Stack.Protected>
              <Stack.Screen name="sign-in" />
            </Stack>
          </ClipboardCountdown>
        </OverlayProvider>
      </AppLockGate>
    </AppProviders>
  )
}

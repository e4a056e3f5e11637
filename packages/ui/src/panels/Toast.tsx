import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TextButton } from '../base/Button'
import { Icon } from '../base/Icon'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useAnnouncement } from '../base/useAnnouncement'
import type { LabeledAction } from '../content/MessageBox'
import { PAGE_MARGIN } from '../theme/tamaguiConfig'

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 8000
/** Clears a page footer and the tab bar. */
const BOTTOM_OFFSET = 88

export interface ToastOptions {
  message: string
  isError?: boolean
  action?: LabeledAction
}

type ShowToast = (options: ToastOptions) => void

const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = use(ToastContext)
  if (!showToast) throw new Error('useToast requires an OverlayProvider')
  return showToast
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
})

function Toast({ toast: { message, isError, action }, onClose }: { toast: ToastOptions; onClose(): void }): ReactNode {
  const insets = useSafeAreaInsets()
  useAnnouncement(message)

  function handleAction(): void {
    onClose()
    action?.onPress()
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(160)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <XStack
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        maxW="100%"
        minH={48}
        gap="3"
        px="4"
        rounded="control"
        backgroundColor="text"
      >
        <Icon icon={isError ? CircleAlertIcon : CircleCheckIcon} color="background" />
        <Text color="background" style={{ paddingVertical: 12, maxWidth: 440 }}>
          {message}
        </Text>
        {action && (
          <XStack shrink={0}>
            <TextButton label={action.label} color="accentTint" onPress={handleAction} />
          </XStack>
        )}
      </XStack>
    </Animated.View>
  )
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null)

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(() => setToast(null), toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onClose={() => setToast(null)} />}
    </ToastContext>
  )
}

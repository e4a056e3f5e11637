import { useLingui } from '@lingui/react/macro'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import XIcon from 'lucide-react-native/icons/x'
import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TextButton } from '../base/Button'
import { Icon } from '../base/Icon'
import { IconButton } from '../base/IconButton'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useAnnouncement } from '../base/useAnnouncement'
import type { LabeledAction } from '../content/MessageBox'
import { useIsLargeText } from '../layout/windowSize'
import { PAGE_MARGIN } from '../theme/tamaguiConfig'

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 8000
const MAX_TOAST_WIDTH = 520

export interface ToastOptions {
  message: string
  isError?: boolean
  action?: LabeledAction
}

type ShowToast = (options: ToastOptions) => void

export const ToastContext = createContext<ShowToast | null>(null)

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

/** At the top, because the keyboard and sheets cover the bottom of the screen. */
function Toast({ toast: { message, isError, action }, onClose }: { toast: ToastOptions; onClose(): void }): ReactNode {
  const { t } = useLingui()
  const insets = useSafeAreaInsets()
  const maxWidth = Math.min(useWindowDimensions().width - 2 * PAGE_MARGIN, MAX_TOAST_WIDTH)
  const isLargeText = useIsLargeText()
  useAnnouncement(message)

  function handleAction(): void {
    onClose()
    action?.onPress()
  }

  return (
    <Animated.View entering={FadeInUp.duration(160)} style={[styles.container, { top: insets.top + 10 }]}>
      <XStack
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        maxW={maxWidth}
        minH={48}
        gap="3"
        px="4"
        rounded="control"
        backgroundColor="panelControl"
      >
        <Icon icon={isError ? CircleAlertIcon : CircleCheckIcon} color="panelText" />
        <Text color="panelText" numberOfLines={isLargeText ? 8 : 4} style={{ marginVertical: 12 }}>
          {message}
        </Text>
        {action && (
          <XStack shrink={0} mr="-3">
            <TextButton label={action.label} color="panelText" isUnderlined onPress={handleAction} />
            <IconButton variant="plain" color="panelText" icon={XIcon} label={t`Dismiss`} onPress={onClose} />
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
    const timer = setTimeout(() => setToast(null), toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onClose={() => setToast(null)} />}
    </ToastContext>
  )
}

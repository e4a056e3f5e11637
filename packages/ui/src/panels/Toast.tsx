import { useLingui } from '@lingui/react/macro'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import CircleCheckIcon from 'lucide-react-native/icons/circle-check'
import XIcon from 'lucide-react-native/icons/x'
import { createContext, type ReactNode, use, useEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TextButton } from '../base/Button'
import { Icon } from '../base/Icon'
import { IconButton } from '../base/IconButton'
import { XStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useAnnouncement } from '../base/useAnnouncement'
import type { LabeledAction } from '../content/MessageBox'
import { useIsLargeText, useIsWide } from '../layout/windowSize'
import { PAGE_MARGIN } from '../theme/tamaguiConfig'
import { useIsAnySheetOpen } from './openSheets'

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 8000
const MAX_TOAST_WIDTH = 520
/** Clears a page's footer. */
const BOTTOM_MARGIN = 88
const LARGE_TEXT_BOTTOM_MARGIN = 168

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

const containerStyle = {
  position: 'absolute',
  left: PAGE_MARGIN,
  right: PAGE_MARGIN,
  pointerEvents: 'box-none',
} as const

/** Above the footer and the keyboard, where a toast hides neither Back nor the main button. A sheet moves it to the top. */
function ToastPosition({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const isAtTop = useIsAnySheetOpen()
  const bottom = insets.bottom + (useIsLargeText() ? LARGE_TEXT_BOTTOM_MARGIN : BOTTOM_MARGIN)
  // On a tablet, the left edge keeps it over the list pane.
  const alignItems = useIsWide() ? 'flex-start' : 'center'
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      style={[containerStyle, { alignItems }, isAtTop ? { top: insets.top + 10 } : { bottom }]}
    >
      {children}
    </KeyboardStickyView>
  )
}

function Toast({ toast: { message, isError, action }, onClose }: { toast: ToastOptions; onClose(): void }): ReactNode {
  const { t } = useLingui()
  const maxWidth = Math.min(useWindowDimensions().width - 2 * PAGE_MARGIN, MAX_TOAST_WIDTH)
  const isLargeText = useIsLargeText()
  useAnnouncement(message)

  function handleAction(): void {
    onClose()
    action?.onPress()
  }

  return (
    <Animated.View entering={FadeIn.duration(160)} style={{ pointerEvents: 'box-none' }}>
      <XStack
        role="status"
        pointerEvents={action ? 'auto' : 'none'}
        maxW={maxWidth}
        minH={48}
        gap="3"
        px="4"
        rounded="control"
        borderWidth={1}
        borderColor="outline"
        backgroundColor="panelControl"
      >
        <Icon icon={isError ? CircleAlertIcon : CircleCheckIcon} color="panelText" />
        <Text color="panelText" numberOfLines={isLargeText ? 6 : 4} style={{ marginVertical: 12 }}>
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
      {toast && (
        <ToastPosition>
          <Toast toast={toast} onClose={() => setToast(null)} />
        </ToastPosition>
      )}
    </ToastContext>
  )
}

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { createContext, type ReactNode, useEffect, useRef } from 'react'
import { BackHandler, Keyboard, Platform, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { YStack } from '../base/Stacks'
import { Text } from '../base/Text'
import { useColors } from '../theme/ThemeProvider'
import { PAGE_MARGIN } from '../theme/tamaguiConfig'
import { useRegisterSheet } from './openSheets'

const MAX_SHEET_WIDTH = 520

export const InsideSheetContext = createContext(false)

export interface SheetProps {
  title: string
  isOpen: boolean
  /** Called when the user dismisses the sheet. */
  onClose(): void
  /** False for content that needs vertical drags itself, such as a picker wheel. */
  hasDraggableContent?: boolean
  /** Rendered near the app's root, so it has the app's contexts but not those of the screen. */
  children: ReactNode
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />
}

export function Sheet({ title, isOpen, onClose, hasDraggableContent = true, children }: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null)
  const isPresentedRef = useRef(false)
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  useRegisterSheet(isOpen)

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return
    isPresentedRef.current = isOpen
    Keyboard.dismiss()
    if (isOpen) modalRef.current?.present()
    else modalRef.current?.dismiss()
  }, [isOpen])

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [isOpen, onClose])

  function handleDismiss(): void {
    if (!isPresentedRef.current) return
    isPresentedRef.current = false
    onClose()
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={hasDraggableContent}
      topInset={insets.top}
      maxDynamicContentSize={height * 0.9}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{
        marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2),
        backgroundColor: colors.background,
        borderTopLeftRadius: 28,
        borderTopRightRadius: 28,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <YStack
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="4"
          px={PAGE_MARGIN}
          pb={insets.bottom + PAGE_MARGIN}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <InsideSheetContext value>{children}</InsideSheetContext>
        </YStack>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

function Handle(): ReactNode {
  return (
    <YStack items="center" pt="2.5" pb="4">
      <YStack w="10" h="1" rounded="full" backgroundColor="outline" />
    </YStack>
  )
}

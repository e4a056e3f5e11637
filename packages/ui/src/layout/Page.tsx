import { type ReactNode, useEffect, useState } from 'react'
import { Keyboard, RefreshControl } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ButtonRow } from '../base/ButtonRow'
import { YStack } from '../base/Stacks'
import { PAGE_MARGIN } from '../theme/tamaguiConfig'
import { useRefreshControl } from './useRefreshControl'

/** Keeps lines readable in a tablet's detail pane. */
export const contentColumnStyle = { width: '100%', maxWidth: 760, alignSelf: 'center' } as const

const FOCUSED_FIELD_MARGIN = 48

interface PageFooterProps {
  notice?: ReactNode
  children: ReactNode
  onHeightChange?(height: number): void
}

/** Buttons fixed below the content. They stay above the keyboard. */
export function PageFooter({ notice, children, onHeightChange }: PageFooterProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <YStack
        backgroundColor="background"
        borderTopWidth={1}
        borderColor="line"
        pb={insets.bottom}
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height - insets.bottom)}
      >
        <YStack style={contentColumnStyle} px={PAGE_MARGIN} py="3" gap="3">
          {notice}
          <ButtonRow>{children}</ButtonRow>
        </YStack>
      </YStack>
    </KeyboardStickyView>
  )
}

export interface PageProps {
  /** Fixed above the content. */
  header?: ReactNode
  /** One button, or an array of keyed buttons that share the row. */
  footer?: ReactNode
  /** Fixed above the footer's buttons, such as the failure of the action that one of them started. */
  footerNotice?: ReactNode
  /** False when the content scrolls itself, as a list does. The content then sets its own margins. */
  isScrollable?: boolean
  /** Lifts the limit on the content's width, for content that has columns of its own. */
  isFullWidth?: boolean
  /** Makes the content ignore input, as during a save, which would otherwise lose the edits made meanwhile. */
  isInert?: boolean
  onRefresh?(): Promise<unknown>
  children: ReactNode
}

export function Page({
  header,
  footer,
  footerNotice,
  isScrollable = true,
  isFullWidth,
  isInert,
  onRefresh,
  children,
}: PageProps): ReactNode {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const refreshControl = useRefreshControl(onRefresh)
  const columnStyle = isFullWidth ? undefined : contentColumnStyle
  const inertStyle = isInert ? ({ pointerEvents: 'none' } as const) : undefined
  const paddingBottom = PAGE_MARGIN + (footer ? 0 : insets.bottom)

  useEffect(() => {
    if (isInert) Keyboard.dismiss()
  }, [isInert])

  return (
    <YStack flex={1} backgroundColor="background" pt={insets.top} pl={insets.left} pr={insets.right}>
      <YStack style={columnStyle}>{header}</YStack>
      {isScrollable ? (
        <KeyboardAwareScrollView
          // Lets a hardware keyboard scroll content that has no control.
          tabIndex={0}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl && <RefreshControl {...refreshControl} />}
          contentContainerStyle={[
            columnStyle,
            inertStyle,
            { flexGrow: 1, gap: 16, paddingHorizontal: PAGE_MARGIN, paddingBottom },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <YStack flex={1} style={[columnStyle, inertStyle]}>
          {children}
        </YStack>
      )}
      {footer ? (
        <PageFooter notice={footerNotice} onHeightChange={setFooterHeight}>
          {footer}
        </PageFooter>
      ) : null}
    </YStack>
  )
}

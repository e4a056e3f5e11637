import { IconButton, PAGE_MARGIN, Page, type PageProps, PageTitle, useIsWide, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import { type ReactNode, use } from 'react'
import { goBack, HasListPaneContext } from './navigation'
import { useAndroidBack } from './useAndroidBack'

export interface ScreenProps extends Omit<PageProps, 'header' | 'footerNotice'> {
  title: string
  subtitle?: string
  /** Icon buttons at the top right. */
  actions?: ReactNode
  /** Stays in view, such as tabs or the failure of a save: below a fixed title, and otherwise above the footer. */
  accessory?: ReactNode
  /** For a step within a route. Defaults to leaving the route. */
  onBack?(): void
}

export function BackButton({ onPress = goBack }: { onPress?(): void }): ReactNode {
  const { t } = useLingui()
  return <IconButton icon={ArrowLeftIcon} label={t`Back`} onPress={onPress} />
}

/** A screen with a back button. Set `isBackHiddenWhenWide` where a tablet's list pane makes the button redundant. */
export function Screen({
  title,
  subtitle,
  actions,
  accessory,
  isBackHiddenWhenWide,
  onBack,
  children,
  ...pageProps
}: ScreenProps & { isBackHiddenWhenWide?: boolean }): ReactNode {
  const isWide = useIsWide()
  useAndroidBack(onBack)
  const hasBackButton = !(use(HasListPaneContext) && isBackHiddenWhenWide)
  // On a phone the title scrolls away with the content, which leaves room for the keyboard.
  const isTitleFixed = pageProps.isScrollable === false || !hasBackButton
  const isAccessoryInFooter = !isTitleFixed && Boolean(pageProps.footer)
  const pageTitle = (
    <PageTitle
      title={title}
      subtitle={subtitle}
      actions={hasBackButton ? undefined : actions}
      isTopRow={!hasBackButton}
      maxLineCount={isTitleFixed ? 3 : undefined}
    />
  )

  const header = (
    <YStack px={PAGE_MARGIN} pt={isWide ? '5' : '3'} pb="3" gap="3">
      {hasBackButton && (
        <XStack justify="space-between">
          <BackButton onPress={onBack} />
          <XStack gap="3">{actions}</XStack>
        </XStack>
      )}
      {isTitleFixed && pageTitle}
      {!isAccessoryInFooter && accessory}
    </YStack>
  )

  return (
    <Page header={header} footerNotice={isAccessoryInFooter && accessory} {...pageProps}>
      {!isTitleFixed && pageTitle}
      {children}
    </Page>
  )
}

/** The root screen of a tab. On a tablet it fills the list pane. */
export function TabScreen({ title, subtitle, actions, accessory, ...pageProps }: ScreenProps): ReactNode {
  const header = (
    <YStack px={PAGE_MARGIN} pt="5" pb="3" gap="3">
      <PageTitle title={title} subtitle={subtitle} actions={actions} isTopRow />
      {accessory}
    </YStack>
  )
  return <Page header={header} {...pageProps} />
}

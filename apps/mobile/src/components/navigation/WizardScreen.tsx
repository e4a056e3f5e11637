import {
  Button,
  type ButtonProps,
  IconButton,
  PAGE_MARGIN,
  Page,
  ProgressBar,
  Text,
  useAnnouncement,
  useIsWide,
  XStack,
  YStack,
} from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left'
import XIcon from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated'
import { WriteButton } from './FormScreen'
import { goBack } from './navigation'
import { useAndroidBack } from './useAndroidBack'

const TRANSITION_DURATION_MS = 250

interface WizardScreenProps {
  /** From 0. */
  stepIndex: number
  stepCount: number
  title: string
  description?: string
  /** The footer's main button. With `isWrite` it is disabled while the device is offline. */
  next: ButtonProps & { isWrite?: boolean }
  /** Shows the previous step. The first step leaves the screen instead. */
  onBack(): void
  /** Fixed above the buttons, such as the failure of a save. */
  notice?: ReactNode
  /** Remounted for each step, so the answers belong in the caller's form. */
  children: ReactNode
}

/** Returns the direction of the change while a new step slides in, and null afterwards. */
function useStepTransition(stepIndex: number): 'forward' | 'backward' | null {
  const [settledIndex, setSettledIndex] = useState(stepIndex)
  useEffect(() => {
    if (stepIndex === settledIndex) return
    const timer = setTimeout(() => setSettledIndex(stepIndex), TRANSITION_DURATION_MS)
    return () => clearTimeout(timer)
  }, [stepIndex, settledIndex])
  if (stepIndex === settledIndex) return null
  return stepIndex > settledIndex ? 'forward' : 'backward'
}

/** One step of a form in several steps. Close leaves the screen, so pair it with `useDiscardGuard`. */
export function WizardScreen({
  stepIndex,
  stepCount,
  title,
  description,
  next: { isWrite, ...nextProps },
  onBack,
  notice,
  children,
}: WizardScreenProps): ReactNode {
  const { t } = useLingui()
  const isWide = useIsWide()
  const transition = useStepTransition(stepIndex)
  const isFirstStep = stepIndex === 0
  const stepNumber = stepIndex + 1
  const stepLabel = t`Step ${stepNumber} of ${stepCount}`
  const NextButton = isWrite ? WriteButton : Button
  const animation = transition && (transition === 'forward' ? FadeInRight : FadeInLeft)
  const goToPreviousStep = isFirstStep ? goBack : onBack
  useAnnouncement(`${stepLabel}. ${title}`)
  useAndroidBack(isFirstStep ? undefined : onBack)

  const header = (
    <YStack px={PAGE_MARGIN} pt={isWide ? '5' : '3'} pb="4" gap="3">
      <XStack justify="space-between">
        <IconButton icon={ArrowLeftIcon} label={isFirstStep ? t`Back` : t`Previous step`} onPress={goToPreviousStep} />
        <IconButton icon={XIcon} label={t`Close`} onPress={goBack} />
      </XStack>
      <ProgressBar value={stepNumber / stepCount} label={stepLabel} height={10} />
    </YStack>
  )
  const footer = [
    <Button key="back" variant="secondary" label={isFirstStep ? t`Cancel` : t`Back`} onPress={goToPreviousStep} />,
    <NextButton key="next" {...nextProps} />,
  ]

  return (
    <YStack flex={1}>
      {/* The key resets the scroll position for each step. */}
      <Page
        key={stepIndex}
        header={header}
        footer={footer}
        footerNotice={notice}
        isInert={isWrite && nextProps.isLoading}
      >
        <Animated.View entering={animation?.duration(TRANSITION_DURATION_MS)}>
          <YStack gap="4">
            <YStack>
              <Text variant="caption">{stepLabel}</Text>
              <Text variant="title" role="heading">
                {title}
              </Text>
            </YStack>
            {description ? <Text color="secondary">{description}</Text> : null}
            {children}
          </YStack>
        </Animated.View>
      </Page>
      {/* Takes the second tap of a double tap, which would otherwise submit the next step unseen. */}
      {transition && <View style={StyleSheet.absoluteFill} />}
    </YStack>
  )
}

import { IconButton, MIN_TOUCH_SIZE, PAGE_MARGIN, Section, Text, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import EraserIcon from 'lucide-react-native/icons/eraser'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { Chat } from '../useChat'
import { PromptRows, type PromptsProps } from './Prompts'
import { ProviderButton } from './ProviderButton'
import { TokenMeter } from './TokenMeter'

const SIDE_PANE_WIDTH = 340

export function AssistantHeader({ chat }: { chat: Chat }): ReactNode {
  const { t } = useLingui()
  return (
    <YStack px={PAGE_MARGIN} pt="4" pb="2" gap="2">
      <XStack justify="space-between" flexWrap="wrap" columnGap="2">
        <Text variant="title" role="heading">
          {t`Assistant`}
        </Text>
        <ProviderButton />
      </XStack>
      <XStack gap="3" minH={MIN_TOUCH_SIZE}>
        <YStack flex={1}>
          <TokenMeter />
        </YStack>
        {chat.exchanges.length > 0 && (
          <IconButton
            icon={EraserIcon}
            label={t`Clear chat`}
            isDisabled={chat.pending !== null}
            onPress={chat.clearHistory}
          />
        )}
      </XStack>
    </YStack>
  )
}

/** A tablet's left column. */
export function AssistantSidePane({ chat, onSelectPrompt }: PromptsProps & { chat: Chat }): ReactNode {
  const { t } = useLingui()
  return (
    <YStack w={SIDE_PANE_WIDTH} maxW="46%" borderRightWidth={1} borderColor="line">
      <AssistantHeader chat={chat} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ padding: PAGE_MARGIN, paddingTop: 8 }}>
        <Section title={t`Try asking`}>
          <PromptRows onSelectPrompt={onSelectPrompt} />
        </Section>
      </ScrollView>
    </YStack>
  )
}

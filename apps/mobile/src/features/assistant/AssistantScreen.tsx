import { contentColumnStyle, Divider, MessageBox, PAGE_MARGIN, useIsWide, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TabScreen } from '../../components/navigation/Screen'
import { useScope } from '../../stores/useScope'
import { useAssistantSettings } from './assistantSettings'
import { getChatHistory } from './chatHistory'
import { AssistantHeader, AssistantSidePane } from './components/AssistantHeader'
import { Composer } from './components/Composer'
import { Conversation } from './components/Conversation'
import { PromptChips } from './components/Prompts'
import { openAssistantSettings } from './components/ProviderButton'
import { StoredStateGate } from './components/StoredStateGate'
import type { SuggestedPrompt } from './suggestedPrompts'
import { useChat } from './useChat'
import { describeRefusal } from './wording/providerLabels'

function ChatView(): ReactNode {
  const { t } = useLingui()
  const insets = useSafeAreaInsets()
  const isWide = useIsWide()
  const chat = useChat()
  const { tokenBudget, tokensUsed } = useAssistantSettings()
  const [draft, setDraft] = useState('')
  const { refusal, pending, exchanges } = chat
  const isRefusalCurrent = refusal !== null && refusal.estimatedTokens > tokenBudget - tokensUsed
  // On a phone the tab bar takes the bottom inset.
  const bottomInset = isWide ? insets.bottom : 0

  async function sendDraft(): Promise<void> {
    // Above the keyboard, a small phone has room for only a few lines of the answer.
    if (!isWide) Keyboard.dismiss()
    setDraft('')
    const isAnswered = await chat.sendQuestion(draft.trim())
    if (!isAnswered) setDraft((laterDraft) => laterDraft || draft)
  }

  function selectPrompt({ topic, question }: SuggestedPrompt): void {
    // During a reply a question cannot be sent, so it waits in the composer.
    if (topic === 'inventory' && !pending) void chat.sendQuestion(question)
    else setDraft(question)
  }

  return (
    // `automaticOffset` measures the view in the window, which allows for the banner above and the tab bar below.
    <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      <XStack flex={1} items="stretch" backgroundColor="background" pt={insets.top} pl={insets.left} pr={insets.right}>
        {isWide && <AssistantSidePane chat={chat} onSelectPrompt={selectPrompt} />}
        <YStack flex={1} pt={isWide ? '2' : 0} pb={bottomInset + 8}>
          <YStack flex={1} gap="1" style={contentColumnStyle}>
            {!isWide && <AssistantHeader chat={chat} />}
            <Conversation chat={chat} onSelectPrompt={selectPrompt} />
          </YStack>
          <Divider />
          <YStack gap="1" pt="2" style={contentColumnStyle}>
            {isRefusalCurrent && (
              <YStack px={PAGE_MARGIN} py="1">
                <MessageBox
                  isAlert
                  tone="warning"
                  {...describeRefusal(refusal)}
                  action={{ label: t`Change the budget`, onPress: openAssistantSettings }}
                />
              </YStack>
            )}
            {!isWide && exchanges.length > 0 && draft === '' && <PromptChips onSelectPrompt={selectPrompt} />}
            <Composer
              draft={draft}
              isAnswering={pending !== null}
              onChangeDraft={setDraft}
              onSend={sendDraft}
              onStop={chat.stopReply}
            />
          </YStack>
        </YStack>
      </XStack>
    </KeyboardAvoidingView>
  )
}

export function AssistantScreen(): ReactNode {
  const { t } = useLingui()
  const scope = useScope()
  return (
    <StoredStateGate
      // Before the cache has loaded, each row of an earlier answer would say that its item is no longer listed.
      otherLoads={[getChatHistory(scope).ready, scope.inventory.ready]}
      renderFrame={(content) => <TabScreen title={t`Assistant`}>{content}</TabScreen>}
    >
      <ChatView />
    </StoredStateGate>
  )
}

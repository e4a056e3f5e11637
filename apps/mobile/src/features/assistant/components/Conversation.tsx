import { PAGE_MARGIN, Section, StateView, Text, useIsWide, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import SparklesIcon from 'lucide-react-native/icons/sparkles'
import { type ReactNode, useRef } from 'react'
import { type LayoutChangeEvent, ScrollView } from 'react-native'
import type { Chat } from '../useChat'
import { AnswerView, PendingAnswer, QuestionBubble } from './Messages'
import { PromptRows, type PromptsProps } from './Prompts'

const VERTICAL_MARGIN = 12

function Introduction({ onSelectPrompt }: PromptsProps): ReactNode {
  const { t } = useLingui()
  const message = t`I see names, dates, flags and tags, never secret values, and I can't change anything.`
  if (useIsWide()) return <StateView icon={SparklesIcon} title={t`Ask about your vaults`} message={message} />
  return (
    <>
      <Text color="secondary">{message}</Text>
      <Section title={t`Try asking`}>
        <PromptRows onSelectPrompt={onSelectPrompt} />
      </Section>
    </>
  )
}

export function Conversation({ chat, onSelectPrompt }: PromptsProps & { chat: Chat }): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const shownAnswerIdRef = useRef<string | null>(null)
  const { exchanges, pending } = chat
  const latest = pending ? undefined : exchanges.at(-1)

  /** Follows a growing reply, but no further than its question, so that a long answer is read from its start. */
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - VERTICAL_MARGIN, animated: false })
  }

  /** Later layouts, as after "Show more", leave the scroll position to the user. */
  function scrollToNewAnswer(event: LayoutChangeEvent, answerId: string): void {
    if (answerId !== latest?.answer.id || answerId === shownAnswerIdRef.current) return
    shownAnswerIdRef.current = answerId
    scrollToExchange(event)
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1, gap: 20, paddingHorizontal: PAGE_MARGIN, paddingVertical: VERTICAL_MARGIN }}
    >
      {exchanges.length === 0 && !pending && <Introduction onSelectPrompt={onSelectPrompt} />}
      {exchanges.map(({ question, answer }) => (
        <YStack key={answer.id} gap="3.5" onLayout={(event) => scrollToNewAnswer(event, answer.id)}>
          <QuestionBubble text={question.text} />
          <AnswerView
            answer={answer}
            onRetry={answer === latest?.answer ? () => chat.sendQuestion(question.text, question.id) : undefined}
            onSelectPrompt={onSelectPrompt}
          />
        </YStack>
      ))}
      {pending && (
        <YStack gap="3.5" onLayout={scrollToExchange}>
          <QuestionBubble text={pending.question.text} />
          <PendingAnswer replyText={pending.replyText} />
        </YStack>
      )}
    </ScrollView>
  )
}

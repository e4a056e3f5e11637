import { Chip, ListRow, PAGE_MARGIN, RowGroup } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { SUGGESTED_PROMPTS, type SuggestedPrompt } from '../suggestedPrompts'

export interface PromptsProps {
  onSelectPrompt(prompt: SuggestedPrompt): void
}

export function PromptChips({ onSelectPrompt }: PromptsProps): ReactNode {
  const { t } = useLingui()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: PAGE_MARGIN }}
    >
      {SUGGESTED_PROMPTS.map((prompt) => (
        <Chip key={prompt.question} label={t(prompt.label)} onPress={() => onSelectPrompt(prompt)} />
      ))}
    </ScrollView>
  )
}

export function PromptRows({
  topic = 'all',
  onSelectPrompt,
}: PromptsProps & { topic?: SuggestedPrompt['topic'] | 'all' }): ReactNode {
  const { t } = useLingui()
  return (
    <RowGroup>
      {SUGGESTED_PROMPTS.filter((prompt) => topic === 'all' || prompt.topic === topic).map((prompt) => (
        <ListRow
          key={prompt.question}
          icon={prompt.icon}
          tone={prompt.tone}
          title={t(prompt.label)}
          subtitle={topic === prompt.topic && prompt.question}
          trailing={null}
          onPress={() => onSelectPrompt(prompt)}
        />
      ))}
    </RowGroup>
  )
}

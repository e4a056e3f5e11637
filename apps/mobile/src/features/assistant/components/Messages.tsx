import { isProviderFailure } from '@keystow/core/assistant'
import { MessageBox, RADII, Spinner, Text, TextButton, useAnnouncement, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw'
import SettingsIcon from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { type StoreApi, useStore } from 'zustand'
import { joinDetails } from '../../../components/format/labels'
import { useIsSlow } from '../../../components/hooks/useIsSlow'
import type { Answer } from '../chatHistory'
import { describeFailure, getHostName, getSourceLabel } from '../wording/providerLabels'
import { AttachmentView } from './AttachmentView'
import type { PromptsProps } from './Prompts'
import { openServerSettings } from './ProviderRows'
import { SentRequestButton } from './SentRequestButton'

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { t } = useLingui()
  return (
    <YStack
      self="flex-end"
      maxW="85%"
      px="4"
      py="2.5"
      backgroundColor="text"
      style={{ borderRadius: RADII.card, borderBottomRightRadius: 6 }}
    >
      <Text color="background" selectable accessibilityLabel={t`You asked: ${text}`}>
        {text}
      </Text>
    </YStack>
  )
}

export function PendingAnswer({ replyText }: { replyText: StoreApi<string> }): ReactNode {
  const { t } = useLingui()
  const text = useStore(replyText)
  const isSlow = useIsSlow(text === '')
  if (text !== '') return <Text>{text.trimStart()}</Text>
  return (
    <XStack role="status" gap="2">
      <Spinner />
      <Text color="secondary">{isSlow ? t`Still waiting…` : t`Working on it…`}</Text>
    </XStack>
  )
}

interface AnswerViewProps extends PromptsProps {
  answer: Answer
  /** Given only for the last answer, which is the one that screen readers announce. */
  onRetry?(): void
}

/** The reply is plain text, so it can neither load remote content nor hold a link. */
export function AnswerView({ answer, onRetry, onSelectPrompt }: AnswerViewProps): ReactNode {
  const { t } = useLingui()
  const { text, source, outcome, baseUrl, caveat, attachment, sentRequest } = answer
  const failure = isProviderFailure(outcome) && describeFailure(outcome)
  const serverKind = source === 'hosted' || source === 'local' ? source : null
  const origin = joinDetails(
    getSourceLabel(source),
    baseUrl ? getHostName(baseUrl) : t`on this device`,
    outcome === 'stopped' && t`stopped`,
    outcome === 'truncated' && t`cut off at the token limit`
  )
  useAnnouncement(onRetry && text)

  return (
    <YStack gap="2.5">
      {text !== '' && <Text selectable>{text}</Text>}
      {failure && <MessageBox tone="danger" isAlert={onRetry !== undefined} {...failure} />}
      {failure && onRetry && serverKind && (
        <XStack columnGap="5" flexWrap="wrap" my={-6}>
          <TextButton icon={RotateCcwIcon} label={t`Try again`} onPress={onRetry} />
          <TextButton icon={SettingsIcon} label={t`Server settings`} onPress={() => openServerSettings(serverKind)} />
        </XStack>
      )}
      {caveat !== '' && (
        <YStack pl="3" borderLeftWidth={2} borderColor="line">
          <Text variant="caption">{caveat}</Text>
        </YStack>
      )}
      {attachment && <AttachmentView attachment={attachment} onSelectPrompt={onSelectPrompt} />}
      <YStack>
        <Text variant="caption">{origin}</Text>
        {sentRequest && <SentRequestButton request={sentRequest} {...answer} />}
        {onRetry && !failure && attachment?.type !== 'examples' && (
          <XStack>
            <TextButton icon={RotateCcwIcon} label={t`Ask again`} onPress={onRetry} />
          </XStack>
        )}
      </YStack>
    </YStack>
  )
}

import { MAX_QUESTION_LENGTH } from '@keystow/core/assistant'
import { IconButton, Input, PAGE_MARGIN, useIsLargeText, XStack, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up'
import SquareIcon from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'

interface ComposerProps {
  draft: string
  isAnswering: boolean
  onChangeDraft(draft: string): void
  onSend(): void
  onStop(): void
}

export function Composer({ draft, isAnswering, onChangeDraft, onSend, onStop }: ComposerProps): ReactNode {
  const { t } = useLingui()
  const isLargeText = useIsLargeText()
  const canSend = !isAnswering && draft.trim() !== ''
  return (
    <XStack gap="2" px={PAGE_MARGIN}>
      <YStack flex={1}>
        <Input
          label={t`Question`}
          placeholder={isLargeText ? t`Ask a question` : t`Ask about your vaults`}
          autoCapitalize="sentences"
          returnKeyType="send"
          submitBehavior="submit"
          maxLength={MAX_QUESTION_LENGTH}
          value={draft}
          onChangeText={onChangeDraft}
          onSubmitEditing={() => canSend && onSend()}
        />
      </YStack>
      {isAnswering ? (
        <IconButton variant="primary" icon={SquareIcon} isFilled label={t`Stop`} onPress={onStop} />
      ) : (
        <IconButton variant="primary" icon={ArrowUpIcon} label={t`Send`} isDisabled={!canSend} onPress={onSend} />
      )}
    </XStack>
  )
}

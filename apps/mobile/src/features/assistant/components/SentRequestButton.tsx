import { Button, Card, Icon, MIN_TOUCH_SIZE, Sheet, Text, Touchable, XStack } from '@keystow/ui'
import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import EyeIcon from 'lucide-react-native/icons/eye'
import { type ReactNode, useState } from 'react'
import { joinDetails } from '../../../components/format/labels'
import type { Answer } from '../chatHistory'

interface SentRequestButtonProps extends Pick<Answer, 'tokens' | 'isTokenCountEstimated'> {
  request: NonNullable<Answer['sentRequest']>
}

export function SentRequestButton({ request, tokens, isTokenCountEstimated }: SentRequestButtonProps): ReactNode {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  const usage = isTokenCountEstimated
    ? plural(tokens, { one: 'about # token', other: 'about # tokens' })
    : plural(tokens, { one: '# token', other: '# tokens' })

  return (
    <>
      <Touchable feedback="fade" onPress={() => setIsOpen(true)}>
        <XStack gap="1.5" minH={MIN_TOUCH_SIZE}>
          <Icon icon={EyeIcon} size={16} color="secondary" />
          <Text variant="caption">{joinDetails(t`See what was sent`, usage)}</Text>
        </XStack>
      </Touchable>
      <Sheet title={t`What was sent`} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text color="secondary">
          {request.url
            ? t`This is the whole request. Your API key, if there is one, went with it in a header.`
            : t`This went to the language model on this device. Nothing left the device.`}
        </Text>
        <Card p="3.5" gap="3">
          {request.url && <Text variant="mono" color="accent" selectable>{`POST ${request.url}`}</Text>}
          <Text variant="mono" selectable>
            {JSON.stringify(JSON.parse(request.body), null, 2)}
          </Text>
        </Card>
        <Button variant="secondary" label={t`Close`} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  )
}

import { getSecretFormat, indentValue, parseConnectionString } from '@keystow/core/secrets'
import { Text, TextButton, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { type ReactNode, useState } from 'react'

/** A value with more parts is shown as text, because each part costs three views. */
const MAX_PART_COUNT = 40

/** Shows JSON and XML indented and a connection string in parts, with a switch to the stored text. */
export function RevealedValue({ value, contentType }: { value: string; contentType: string | null }): ReactNode {
  const { t } = useLingui()
  const [isOriginal, setIsOriginal] = useState(false)
  if (value === '') return <Text color="panelSecondary">{t`The value is empty.`}</Text>

  const format = getSecretFormat(contentType)
  const parts = (format === 'connectionString' && parseConnectionString(value)) || []
  const hasParts = parts.length > 0 && parts.length <= MAX_PART_COUNT
  const indentedValue = indentValue(value, format)

  return (
    <YStack gap="2">
      {hasParts && !isOriginal ? (
        parts.map((part, index) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: a key can repeat, and the parts never reorder.
          <YStack key={index}>
            <Text variant="caption" color="panelSecondary">
              {part.key}
            </Text>
            <Text variant="mono" color="panelText">
              {part.value}
            </Text>
          </YStack>
        ))
      ) : (
        <Text variant="mono" color="panelText">
          {isOriginal ? value : indentedValue}
        </Text>
      )}
      {value !== value.trim() && (
        <Text variant="caption" color="panelSecondary">{t`Starts or ends with a space or a line break.`}</Text>
      )}
      {(hasParts || indentedValue !== value) && (
        <YStack my={-8} self="flex-start">
          <TextButton
            isUnderlined
            color="panelSecondary"
            label={isOriginal ? t`Show formatted` : t`Show original`}
            onPress={() => setIsOriginal(!isOriginal)}
          />
        </YStack>
      )}
    </YStack>
  )
}

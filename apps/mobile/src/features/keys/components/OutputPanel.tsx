import { encodeBytes } from '@keystow/core/keys'
import { Button, RadioChips, Text, useAnnouncement, XStack, YStack } from '@keystow/ui'
import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import { type ReactNode, useState } from 'react'
import { ActionNotice } from '../../../components/errors/ErrorViews'
import { useAction } from '../../../components/hooks/useAction'
import { useCopyText } from '../../../components/hooks/useCopyText'
import { useServices } from '../../../services/Services'
import { useAuthenticate, useCopySensitive } from '../../security'
import { getEncodingOptions, getOutputEncoding } from '../playgroundForm'

interface OutputPanelProps {
  label: string
  bytes: Uint8Array
  /** Plaintext is copied like a secret value. */
  isPlaintext: boolean
}

/** Base64url would otherwise wrap at its hyphens, which leaves ragged lines. */
function allowLineBreaks(encodedText: string): string {
  return [...encodedText].join('\u200b')
}

export function OutputPanel({ label, bytes, isPlaintext }: OutputPanelProps): ReactNode {
  const { t } = useLingui()
  const { base64 } = useServices()
  const authenticate = useAuthenticate()
  const copySensitive = useCopySensitive()
  const copyText = useCopyText()
  const defaultEncoding = getOutputEncoding(bytes, isPlaintext)
  const [encoding, setEncoding] = useState(defaultEncoding)
  const output = encodeBytes(base64, bytes, encoding)
  const byteCount = bytes.length
  useAnnouncement(t`${label} is ready`)

  const copy = useAction(async () => {
    if (!isPlaintext) await copyText(output)
    else if (await authenticate(t`Copy the output`)) await copySensitive(output)
  })

  return (
    <YStack gap="2">
      <YStack gap="3" p="4" rounded="card" backgroundColor="panel">
        <XStack gap="2">
          <Text variant="caption" color="panelSecondary" fill>
            {label}
          </Text>
          <Text variant="caption" color="panelSecondary">
            {plural(byteCount, { one: '# byte', other: '# bytes' })}
          </Text>
        </XStack>
        <Text variant="mono" color="panelText">
          {encoding === 'text' ? output : allowLineBreaks(output)}
        </Text>
        <Button
          isCompact
          variant="panelPrimary"
          icon={CopyIcon}
          label={t`Copy`}
          isLoading={copy.isPending}
          onPress={copy.run}
        />
      </YStack>
      <RadioChips
        label={t`Output format`}
        options={getEncodingOptions(defaultEncoding === 'text')}
        value={encoding}
        onChange={setEncoding}
      />
      {defaultEncoding === 'base64' && (
        <Text variant="caption">{t`The output isn't readable text, so it is shown encoded.`}</Text>
      )}
      <ActionNotice action={copy} />
    </YStack>
  )
}

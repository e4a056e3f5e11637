import { formatSigningRequest } from '@keystow/core/certificates'
import { Button, ButtonRow, Card, Section, Text, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import CopyIcon from 'lucide-react-native/icons/copy'
import ShareIcon from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useCopyText } from '../../../components/hooks/useCopyText'
import { useShareFile } from '../useShareFile'

const PREVIEW_LINE_COUNT = 4

/** What the user does to get a certificate from an authority that Azure does not integrate. */
export function SigningSteps({ name, signingRequest }: { name: string; signingRequest: string }): ReactNode {
  const { t } = useLingui()
  const copyText = useCopyText()
  const shareFile = useShareFile(name)
  const pem = formatSigningRequest(signingRequest)

  return (
    <>
      <Section title={t`1. Send the signing request`} note={t`It holds no secret. The private key stays in the vault.`}>
        <Card p="3.5" gap="3.5" backgroundColor="panel" borderColor="panel">
          <YStack aria-hidden>
            {pem.split('\n', PREVIEW_LINE_COUNT).map((line) => (
              <Text key={line} variant="mono" color="panelSecondary" numberOfLines={1}>
                {line}
              </Text>
            ))}
          </YStack>
          <ButtonRow>
            <Button
              isCompact
              variant="panelPrimary"
              icon={ShareIcon}
              label={t`Share`}
              onPress={() => shareFile('csr', pem)}
            />
            <Button isCompact variant="panelSecondary" icon={CopyIcon} label={t`Copy`} onPress={() => copyText(pem)} />
          </ButtonRow>
        </Card>
      </Section>
      <Section title={t`2. Merge the reply`}>
        <Text color="secondary">
          {t`Your authority returns a signed certificate as PEM, DER or PKCS #7. You can leave this screen and merge it when it arrives.`}
        </Text>
      </Section>
    </>
  )
}

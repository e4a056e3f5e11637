import type { CertificateChain } from '@keystow/core/certificates'
import { Section } from '@keystow/ui'
import { plural, t } from '@lingui/core/macro'
import type { ReactNode } from 'react'
import { CertificateRows, IssuedCard } from './CertificateRows'
import { ValidityBar } from './ValidityBar'

interface ChainSummaryProps {
  chain: CertificateChain
  unrelatedCount?: number
  /** Shown between the validity and the attributes. */
  children?: ReactNode
}

/** What a file holds, for the user to check before it is sent to Azure. */
export function ChainSummary({
  chain: [leaf, ...issuers],
  unrelatedCount = 0,
  children,
}: ChainSummaryProps): ReactNode {
  const notes = [
    plural(issuers.length, {
      0: 'No authority certificate comes with it.',
      one: 'It comes with # authority certificate.',
      other: 'It comes with # authority certificates.',
    }),
    unrelatedCount > 0 &&
      plural(unrelatedCount, {
        one: "# other certificate in the file isn't part of its chain and is left out.",
        other: "# other certificates in the file aren't part of its chain and are left out.",
      }),
  ]
  return (
    <>
      <IssuedCard x509={leaf} />
      <ValidityBar notBefore={leaf.notBefore} notAfter={leaf.notAfter} />
      {children}
      <Section title={t`Certificate`} note={notes.filter(Boolean).join(' ')}>
        <CertificateRows x509={leaf} />
      </Section>
    </>
  )
}

import type { FirewallSettings } from '@keystow/core/network'
import { RadioRows, RowGroup, Section, SwitchRow } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { ScrollPane } from '../components/ScrollPane'

interface AccessSettingsProps {
  rules: FirewallSettings
  onChange(changes: Partial<FirewallSettings>): void
}

export function AccessSettings({ rules, onChange }: AccessSettingsProps): ReactNode {
  const { t } = useLingui()
  const isDisabled = !rules.isPublicAccessEnabled
  return (
    <ScrollPane>
      <RowGroup>
        <SwitchRow
          label={t`Public access`}
          description={t`When off, IP rules and subnets don't apply. Private endpoints still work.`}
          value={rules.isPublicAccessEnabled}
          onChange={(isPublicAccessEnabled) => onChange({ isPublicAccessEnabled })}
        />
      </RowGroup>
      <Section title={t`Default action`}>
        <RadioRows<FirewallSettings['defaultAction']>
          label={t`Default action`}
          options={[
            { value: 'Allow', label: t`Allow`, description: t`Any network can connect.`, isDisabled },
            {
              value: 'Deny',
              label: t`Deny`,
              description: t`Only listed addresses and subnets can connect.`,
              isDisabled,
            },
          ]}
          value={rules.defaultAction}
          onChange={(defaultAction) => onChange({ defaultAction })}
        />
      </Section>
      <Section title={t`Exception`}>
        <RowGroup>
          <SwitchRow
            label={t`Trusted Microsoft services`}
            description={t`Lets services such as Azure Backup pass the firewall.`}
            value={rules.allowsTrustedServices}
            onChange={(allowsTrustedServices) => onChange({ allowsTrustedServices })}
          />
        </RowGroup>
      </Section>
    </ScrollPane>
  )
}

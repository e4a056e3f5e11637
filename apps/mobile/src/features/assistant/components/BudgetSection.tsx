import { Button, Card, Section, TextField, useToast, YStack } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { bindTextField } from '../../../components/forms/formHelpers'
import { useForm } from '../../../components/forms/useForm'
import { useDiscardGuard } from '../../../components/navigation/useDiscardGuard'
import { useServices } from '../../../services/Services'
import { updateAssistantSettings, useAssistantSettings } from '../assistantSettings'
import { formatCount } from '../wording/formatCount'
import { TokenMeter } from './TokenMeter'

const MAX_TOKEN_BUDGET = 1_000_000_000

function parseBudget(text: string): number | null {
  const digits = text.replace(/[\s,]/g, '')
  return /^\d+$/.test(digits) && Number(digits) <= MAX_TOKEN_BUDGET ? Number(digits) : null
}

export function BudgetSection(): ReactNode {
  const { t } = useLingui()
  const services = useServices()
  const showToast = useToast()
  const settings = useAssistantSettings()
  const maximum = formatCount(MAX_TOKEN_BUDGET)

  const form = useForm({
    initialValues: { budget: String(settings.tokenBudget) },
    validate: ({ budget }) => ({
      budget: parseBudget(budget) === null ? t`Enter a whole number from 0 to ${maximum}.` : undefined,
    }),
    onSubmit: ({ budget }) =>
      updateAssistantSettings(services, ({ tokenBudget }) => ({
        tokenBudget: parseBudget(budget) ?? tokenBudget,
      })).then(
        () => showToast({ message: t`Budget saved` }),
        () => showToast({ message: t`Couldn't save the setting`, isError: true })
      ),
  })
  const hasChanges = parseBudget(form.values.budget) !== settings.tokenBudget
  useDiscardGuard(hasChanges)

  return (
    <YStack gap="4">
      <Section title={t`Used this month`}>
        <Card p="3.5">
          <TokenMeter />
        </Card>
      </Section>
      <TextField
        label={t`Monthly token budget`}
        hint={t`A question that would go over it is refused before it is sent. The built-in query engine uses no tokens.`}
        keyboardType="number-pad"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...bindTextField(form, 'budget')}
      />
      {hasChanges && <Button label={t`Save budget`} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    </YStack>
  )
}

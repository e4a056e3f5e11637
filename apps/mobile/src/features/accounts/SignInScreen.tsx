import {
  CLOUD_ENVIRONMENTS,
  CLOUDS,
  type CloudEnvironment,
  isGuid,
  isValidTenant,
  type VaultError,
} from '@keystow/core'
import { Button, MessageBox, RadioRows, RowGroup, Section, SwitchRow, TextField } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { describeError } from '../../components/errors/describeError'
import { getEnvironmentLabel } from '../../components/format/labels'
import { bindTextField, type FormErrors } from '../../components/forms/formHelpers'
import { useForm } from '../../components/forms/useForm'
import { HeroSplitView } from '../../components/HeroScreen'
import { useAction } from '../../components/hooks/useAction'
import { Screen } from '../../components/navigation/Screen'
import { useServices } from '../../services/Services'
import { getAccountManager } from '../../stores/accountManager'
import { RegistrationSteps } from './components/RegistrationSteps'

interface SignInValues {
  environment: CloudEnvironment
  hasOwnRegistration: boolean
  clientId: string
  tenant: string
}

const INITIAL_VALUES: SignInValues = { environment: 'commercial', hasOwnRegistration: false, clientId: '', tenant: '' }

/** A sign-in that ends without an error and without an account was cancelled. */
function SignInFailure({ error }: { error: VaultError | null }): ReactNode {
  if (error) return <MessageBox isAlert tone="danger" {...describeError(error)} />
  return (
    <MessageBox
      isAlert
      tone="neutral"
      title={t`Sign-in was cancelled`}
      message={t`If the page asked for an administrator's approval, request it and then continue.`}
    />
  )
}

export function SignInScreen(): ReactNode {
  const services = useServices()
  const { builtInClientIds } = services
  // The outcome of an attempt is shown only while the form holds the values that it was made with.
  const [attemptedValues, setAttemptedValues] = useState<SignInValues | null>(null)

  const needsClientId = ({ environment, hasOwnRegistration }: SignInValues): boolean =>
    hasOwnRegistration || !builtInClientIds[environment]
  const getClientId = (values: SignInValues): string =>
    needsClientId(values) ? values.clientId.trim() : (builtInClientIds[values.environment] ?? '')

  function validate(values: SignInValues): FormErrors<SignInValues> {
    const tenant = values.tenant.trim()
    return {
      clientId: isGuid(getClientId(values))
        ? undefined
        : t`Enter the Application (client) ID: 32 hexadecimal digits in groups of 8-4-4-4-12.`,
      tenant:
        tenant === '' || isValidTenant(tenant) ? undefined : t`Enter a tenant ID or a domain such as example.com.`,
    }
  }

  const signIn = useAction(async (values: SignInValues) => {
    const tenant = values.tenant.trim() || undefined
    setAttemptedValues(values)
    await getAccountManager(services).addAccount({
      environment: values.environment,
      clientId: getClientId(values),
      tenant,
    })
    setAttemptedValues(null)
    router.dismissTo('/')
  })
  const form = useForm({ initialValues: INITIAL_VALUES, validate, onSubmit: signIn.run })
  const { environment, hasOwnRegistration } = form.values

  return (
    <HeroSplitView portraitRatio={0.3}>
      <Screen
        title={t`Sign in`}
        subtitle={t`With your work or school account`}
        accessory={attemptedValues === form.values && !signIn.isPending && <SignInFailure error={signIn.error} />}
        footer={<Button label={t`Continue`} isLoading={signIn.isPending} onPress={form.submitForm} />}
      >
        <Section title={t`Cloud`}>
          <RadioRows
            label={t`Cloud`}
            options={CLOUD_ENVIRONMENTS.map((value) => ({
              value,
              label: getEnvironmentLabel(value),
              description: CLOUDS[value].vaultHostSuffix,
            }))}
            value={environment}
            onChange={(value) => form.setFieldValue('environment', value)}
          />
        </Section>
        <TextField
          label={t`Tenant (optional)`}
          placeholder="example.com"
          hint={t`Leave it empty to use your home tenant.`}
          keyboardType="url"
          {...bindTextField(form, 'tenant')}
        />
        {builtInClientIds[environment] && (
          <RowGroup>
            <SwitchRow
              label={t`Use my own app registration`}
              value={hasOwnRegistration}
              onChange={(value) => form.setFieldValue('hasOwnRegistration', value)}
            />
          </RowGroup>
        )}
        {needsClientId(form.values) && (
          <>
            <TextField
              label={t`Client ID`}
              isMonospace
              placeholder="00000000-0000-0000-0000-000000000000"
              {...bindTextField(form, 'clientId')}
            />
            <RegistrationSteps />
          </>
        )}
      </Screen>
    </HeroSplitView>
  )
}

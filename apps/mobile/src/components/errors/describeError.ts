import type { VaultError, VaultErrorKind } from '@keystow/core'
import type { IconComponent } from '@keystow/ui'
import type { MessageDescriptor } from '@lingui/core'
import { msg, t } from '@lingui/core/macro'
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert'
import ClockIcon from 'lucide-react-native/icons/clock'
import CloudOffIcon from 'lucide-react-native/icons/cloud-off'
import LockIcon from 'lucide-react-native/icons/lock'
import LogInIcon from 'lucide-react-native/icons/log-in'
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert'
import { i18n } from '../../locales/i18n'

interface ErrorText {
  title: MessageDescriptor
  /** The next step. */
  message: MessageDescriptor
  icon?: IconComponent
}

const ERROR_TEXTS: Record<VaultErrorKind, ErrorText> = {
  unreachable: {
    icon: CloudOffIcon,
    title: msg`Can't reach Azure`,
    message: msg`Check your connection and try again.`,
  },
  timeout: {
    icon: ClockIcon,
    title: msg`Azure didn't answer in time`,
    message: msg`Check your connection and try again.`,
  },
  cancelled: { title: msg`Cancelled`, message: msg`Try again when you're ready.` },
  signInRequired: {
    icon: LogInIcon,
    title: msg`Sign in again`,
    message: msg`Your organisation needs you to confirm who you are.`,
  },
  consentRequired: {
    icon: LockIcon,
    title: msg`An administrator must approve Keystow`,
    message: msg`Ask a Microsoft Entra administrator to grant consent for this app, then sign in again.`,
  },
  signInBlocked: {
    icon: LockIcon,
    title: msg`Your organisation blocked this sign-in`,
    message: msg`An access policy doesn't allow this device, location or app. Ask your administrator.`,
  },
  invalidRegistration: {
    title: msg`The app registration doesn't work here`,
    message: msg`Check the cloud, the client ID, the tenant and the registration's redirect URI.`,
  },
  wrongAccount: {
    icon: LogInIcon,
    title: msg`That was a different account`,
    message: msg`Sign in with the account that is open in Keystow.`,
  },
  forbidden: {
    icon: LockIcon,
    title: msg`Your role lacks permission for this action`,
    message: msg`Ask an owner for a role that allows it.`,
  },
  firewall: {
    icon: ShieldAlertIcon,
    title: msg`The firewall blocks this device`,
    message: msg`This vault accepts listed networks only.`,
  },
  privateOnly: {
    icon: ShieldAlertIcon,
    title: msg`This vault is private`,
    message: msg`Connect to your organisation's private network, for example by VPN, and try again.`,
  },
  disabled: {
    title: msg`This version is disabled`,
    message: msg`Azure won't read or use a disabled version. Enable it first.`,
  },
  managed: {
    title: msg`This name belongs to a certificate`,
    message: msg`Change it through the certificate, or use another name.`,
  },
  policyDenied: {
    icon: LockIcon,
    title: msg`Azure Policy doesn't allow this`,
    message: msg`Change what you entered, or ask the policy's owner for an exemption.`,
  },
  notFound: { title: msg`Not found in Azure`, message: msg`It may have been deleted or moved.` },
  alreadyExists: {
    title: msg`This name is already in use`,
    message: msg`Choose another name. Letter case makes no difference.`,
  },
  deletedNameConflict: {
    title: msg`A deleted item has this name`,
    message: msg`Recover or purge it before you use the name again.`,
  },
  operationInProgress: {
    icon: ClockIcon,
    title: msg`Azure is still working on this`,
    message: msg`Wait a few seconds and try again.`,
  },
  conflict: { title: msg`This conflicts with the current state in Azure`, message: msg`Refresh and try again.` },
  preconditionFailed: { title: msg`Someone else changed this`, message: msg`Review their change and save again.` },
  throttled: { icon: ClockIcon, title: msg`Azure is limiting requests`, message: msg`Wait a minute and try again.` },
  badRequest: { title: msg`Azure refused the request`, message: msg`Check what you entered and try again.` },
  operationFailed: { title: msg`Azure couldn't finish the change`, message: msg`Try again in a moment.` },
  server: { icon: CloudOffIcon, title: msg`Azure has a problem`, message: msg`Try again in a moment.` },
  invalidResponse: {
    title: msg`Azure's answer couldn't be read`,
    message: msg`If this network has a sign-in page, complete it and try again.`,
  },
  untrustedUrl: {
    icon: ShieldAlertIcon,
    title: msg`Keystow stopped an unsafe request`,
    message: msg`The address isn't part of this account's cloud, so nothing was sent to it.`,
  },
  unexpected: { title: msg`Something went wrong`, message: msg`Try again. If it keeps happening, restart Keystow.` },
}

export interface ErrorDescription {
  title: string
  message: string
  icon: IconComponent
}

function getMessage({ kind, details }: VaultError): string {
  const { reason, clientAddress, policyName, isOutcomeUnknown } = details
  const nextStep = i18n._(ERROR_TEXTS[kind].message)
  if (isOutcomeUnknown) return t`The change may or may not have gone through. ${nextStep}`
  if (clientAddress) return t`${nextStep} Your address is ${clientAddress}.`
  if (policyName) return t`The policy is "${policyName}". ${nextStep}`
  return reason ?? nextStep
}

/** The one place that words each kind of failure. */
export function describeError(error: VaultError): ErrorDescription {
  const { title, icon = CircleAlertIcon } = ERROR_TEXTS[error.kind]
  return { title: i18n._(title), message: getMessage(error), icon }
}

/** A few words for a list row. */
export function summarizeError({ kind }: VaultError): string {
  const summaries: Partial<Record<VaultErrorKind, string>> = {
    firewall: t`Blocked by firewall`,
    privateOnly: t`Private network only`,
    forbidden: t`No access`,
    signInRequired: t`Sign-in needed`,
    consentRequired: t`Approval needed`,
    unreachable: t`Unreachable`,
    timeout: t`Timed out`,
    throttled: t`Throttled`,
  }
  return summaries[kind] ?? t`Couldn't be read`
}

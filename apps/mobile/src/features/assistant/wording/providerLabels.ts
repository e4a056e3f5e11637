import type { BudgetRefusal, ProviderFailure, ProviderKind, ReplySource } from '@keystow/core/assistant'
import type { IconComponent } from '@keystow/ui'
import { t } from '@lingui/core/macro'
import CloudIcon from 'lucide-react-native/icons/cloud'
import ServerIcon from 'lucide-react-native/icons/server'
import SmartphoneIcon from 'lucide-react-native/icons/smartphone'
import { formatCount } from './formatCount'

export interface Notice {
  title: string
  message: string
}

export const PROVIDER_ICONS: Record<ProviderKind, IconComponent> = {
  onDevice: SmartphoneIcon,
  hosted: CloudIcon,
  local: ServerIcon,
}

export function getProviderLabel(kind: ProviderKind): string {
  return { onDevice: t`On device`, hosted: t`Hosted model`, local: t`Local server` }[kind]
}

export function getSourceLabel(source: ReplySource): string {
  if (source === 'queryEngine') return t`Built-in query engine`
  return source === 'systemModel' ? t`This device's language model` : getProviderLabel(source)
}

export function getHostName(url: string): string {
  return new URL(url).host
}

export function describeRefusal({ estimatedTokens, remainingTokens }: BudgetRefusal): Notice {
  const estimate = formatCount(estimatedTokens)
  const remainder = formatCount(remainingTokens)
  return remainingTokens === 0
    ? {
        title: t`Your token budget is used up`,
        message: t`Nothing was sent. Raise the budget or wait for it to reset.`,
      }
    : {
        title: t`This would go over your token budget`,
        message: t`It needs about ${estimate} tokens and you have ${remainder} left. Nothing was sent.`,
      }
}

export function describeFailure(failure: ProviderFailure): Notice {
  const notices: Record<ProviderFailure, Notice> = {
    unauthorized: {
      title: t`The server didn't accept the key`,
      message: t`Check the API key, and that it may use this model.`,
    },
    rateLimited: {
      title: t`The server's rate limit was reached`,
      message: t`Wait a moment and try again. If it continues, check your quota with the provider.`,
    },
    timeout: {
      title: t`The model didn't answer in time`,
      message: t`Nothing arrived for a minute. The server may be busy or still loading the model.`,
    },
    contextOverflow: {
      title: t`That was too long for this model`,
      message: t`Clear the chat, ask something narrower, or use a model with a larger context window.`,
    },
    notFound: { title: t`The server doesn't know that model or path`, message: t`Check the address and the model.` },
    badRequest: {
      title: t`The server refused the request`,
      message: t`Check that the key is right and that the model is a chat model.`,
    },
    server: { title: t`The model server had a problem`, message: t`Try again in a moment.` },
    redirected: {
      title: t`The server redirects to another address`,
      message: t`Keystow doesn't follow redirects, to protect your key. Enter the final address.`,
    },
    unreachable: {
      title: t`Couldn't reach the model server`,
      message: t`Check the address, your connection and, for a local server, Keystow's local network permission. On device works offline.`,
    },
    interrupted: { title: t`The reply was interrupted`, message: t`The connection closed before the model finished.` },
    invalidResponse: {
      title: t`The server's reply couldn't be read`,
      message: t`Check that the address is an OpenAI-compatible API that can stream.`,
    },
    invalidEndpoint: { title: t`That address isn't allowed`, message: t`Nothing was sent. Enter the address again.` },
  }
  return notices[failure]
}

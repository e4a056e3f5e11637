import type { BudgetRefusal } from '@keystow/core/assistant'
import { useConfirm, useToast } from '@keystow/ui'
import { useLingui } from '@lingui/react/macro'
import { useEffect, useRef, useState } from 'react'
import { createStore, type StoreApi, useStore } from 'zustand'
import { useServices } from '../../services/Services'
import { useScope } from '../../stores/useScope'
import { askQuestion } from './askQuestion'
import { type Exchange, getChatHistory } from './chatHistory'
import { DisclosureList } from './components/DisclosureList'
import { getHostName } from './wording/providerLabels'

export interface PendingExchange {
  question: Exchange['question']
  /** A store of its own, so that each word of a reply redraws only the reply. */
  replyText: StoreApi<string>
}

export interface Chat {
  exchanges: readonly Exchange[]
  pending: PendingExchange | null
  /** Why the last question was not sent. */
  refusal: BudgetRefusal | null
  /** Resolves to false when the question got no answer in the history. A call during a pending one is ignored. */
  sendQuestion(text: string, questionId?: string): Promise<boolean>
  stopReply(): void
  clearHistory(): Promise<void>
}

export function useChat(): Chat {
  const { t } = useLingui()
  const services = useServices()
  const scope = useScope()
  const confirm = useConfirm()
  const showToast = useToast()
  const history = getChatHistory(scope)
  const exchanges = useStore(history.store)
  const [pending, setPending] = useState<PendingExchange | null>(null)
  const [refusal, setRefusal] = useState<BudgetRefusal | null>(null)
  const controllerRef = useRef<AbortController | null>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function confirmDisclosure(baseUrl: string): Promise<boolean> {
    const hostName = getHostName(baseUrl)
    return confirm({
      title: t`Send to ${hostName}?`,
      message: baseUrl.startsWith('https:')
        ? t`You are asked once for this server. It applies to all your accounts.`
        : t`You are asked once for this server. The connection isn't encrypted, so use it only on a network you trust.`,
      content: <DisclosureList />,
      confirmLabel: t`Allow`,
    })
  }

  async function sendQuestion(text: string, id: string = services.crypto.randomUUID()): Promise<boolean> {
    if (controllerRef.current) return false
    const controller = new AbortController()
    controllerRef.current = controller
    const question = { id, role: 'user', text, tokens: 0, createdAt: services.clock.getTime() } as const
    const replyText = createStore(() => '')
    setRefusal(null)
    setPending({ question, replyText })

    const options = {
      services,
      scope,
      question,
      confirmDisclosure,
      signal: controller.signal,
      onText: replyText.setState,
    }
    const result = await askQuestion(options).catch(() => null)
    controllerRef.current = null
    setPending(null)
    if (!result) showToast({ message: t`Couldn't use this device's storage. Try again.`, isError: true })
    if (result?.status === 'overBudget') setRefusal(result)
    return result?.status === 'answered'
  }

  async function clearHistory(): Promise<void> {
    const isConfirmed = await confirm({
      title: t`Clear this chat?`,
      message: t`This account's questions and answers are removed from this device. The token meter stays as it is.`,
      confirmLabel: t`Clear`,
      isDestructive: true,
    })
    if (!isConfirmed) return
    await history.update(() => []).catch(() => showToast({ message: t`Couldn't clear the chat`, isError: true }))
  }

  return {
    exchanges: exchanges.filter(({ question }) => question.id !== pending?.question.id),
    pending,
    refusal,
    sendQuestion,
    stopReply: () => controllerRef.current?.abort(),
    clearHistory,
  }
}

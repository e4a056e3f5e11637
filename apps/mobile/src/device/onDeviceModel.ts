import type { GenerationRequest } from '@keystow/core/assistant'
import { Platform } from 'react-native'
import type { OnDeviceModel } from '../services/OnDeviceModel'

async function generateText({ messages, maxTokens, signal, onText }: GenerationRequest): Promise<void> {
  const { AppleFoundationModels: model } = await import('@react-native-ai/apple')
  if (signal.aborted) return
  const streamId = model.generateStream([...messages], { maxTokens })
  const subscriptions: { remove(): void }[] = []

  await new Promise<void>((resolve, reject) => {
    // A cancelled stream sends no completion event.
    const handleAbort = (): void => {
      model.cancelStream(streamId)
      resolve()
    }
    signal.addEventListener('abort', handleAbort)
    subscriptions.push(
      { remove: () => signal.removeEventListener('abort', handleAbort) },
      // Each update holds the whole reply so far.
      model.onStreamUpdate((event) => {
        if (event.streamId === streamId) onText(event.content)
      }),
      model.onStreamComplete((event) => {
        if (event.streamId === streamId) resolve()
      }),
      model.onStreamError((event) => {
        if (event.streamId === streamId) reject(new Error(`The system model failed: ${event.error}`))
      })
    )
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove()
  })
}

export function createOnDeviceModel(): OnDeviceModel {
  return {
    // The module throws on import outside iOS.
    isAvailable: async () =>
      Platform.OS === 'ios' && (await import('@react-native-ai/apple')).AppleFoundationModels.isAvailable(),
    generateText,
  }
}

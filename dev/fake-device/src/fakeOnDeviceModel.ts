import type { ModelMessage } from '@keystow/core/assistant'
import type { OnDeviceModel } from '@keystow/mobile/src/services/OnDeviceModel'
import { getCannedReply } from './fakeModelServer'

type Behavior = 'unavailable' | 'reply' | 'fail' | 'timeout'

export interface FakeOnDeviceModel extends OnDeviceModel {
  /** The messages of each request. */
  prompts: (readonly ModelMessage[])[]
  /** The default is `unavailable`, as on most phones. */
  setBehavior(behavior: Behavior): void
}

export function createFakeOnDeviceModel(): FakeOnDeviceModel {
  const prompts: FakeOnDeviceModel['prompts'] = []
  let behavior: Behavior = 'unavailable'
  return {
    prompts,
    setBehavior(nextBehavior) {
      behavior = nextBehavior
    },
    isAvailable: async () => behavior !== 'unavailable',
    async generateText({ messages, signal, onText }) {
      prompts.push(messages)
      if (behavior === 'fail') throw new Error('The fake system model failed')
      if (behavior === 'timeout') await new Promise((resolve) => signal.addEventListener('abort', resolve))
      else onText(getCannedReply(messages))
    },
  }
}

import type { AuthenticationResult, UserAuthentication } from '@keystow/mobile/src/services/UserAuthentication'

export interface FakeUserAuthentication extends UserAuthentication {
  /** The reason of each prompt so far. */
  prompts: string[]
  /** Sets the result of all later prompts. The default is `passed`. */
  setResult(result: AuthenticationResult): void
  /** Keeps later prompts open until the returned function is called. */
  holdPrompts(): () => void
}

export function createFakeUserAuthentication(): FakeUserAuthentication {
  const prompts: string[] = []
  let result: AuthenticationResult = 'passed'
  let userResponse = Promise.resolve()
  return {
    prompts,
    setResult(nextResult) {
      result = nextResult
    },
    holdPrompts() {
      let releasePrompts!: () => void
      userResponse = new Promise((resolve) => {
        releasePrompts = resolve
      })
      return releasePrompts
    },
    isAvailable: async () => result !== 'unavailable',
    async authenticate(reason) {
      prompts.push(reason)
      await userResponse
      return result
    },
  }
}

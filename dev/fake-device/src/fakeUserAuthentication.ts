import type { AuthenticationResult, UserAuthentication } from '@keystow/mobile/src/services/UserAuthentication'

export interface FakeUserAuthentication extends UserAuthentication {
  /** The reason of each prompt so far. */
  prompts: string[]
  /** Sets the result of all later prompts. The default is `passed`. */
  setResult(result: AuthenticationResult): void
}

export function createFakeUserAuthentication(): FakeUserAuthentication {
  const prompts: string[] = []
  let result: AuthenticationResult = 'passed'
  return {
    prompts,
    setResult(nextResult) {
      result = nextResult
    },
    async authenticate(reason) {
      prompts.push(reason)
      return result
    },
  }
}

import { pollUntil } from '../http/polling'
import { sleep } from '../http/sleep'
import { catchForbidden, catchNotFound, isVaultError, rethrowAsUnconfirmed, VaultError } from '../http/VaultError'
import { runConfirmedWrite } from '../http/writeOnce'

const RETRY_INTERVAL_MS = 1000
/** A deletion takes up to about 10 seconds. */
const MAX_ATTEMPT_COUNT = 20
const TRANSITION_TIMEOUT_MS = 120_000

/** Repeats `request` on the 404 and 409 that Azure answers between the live and the deleted state. */
async function retryDuringTransition<T>(request: () => Promise<T>, signal: AbortSignal): Promise<T> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await request()
    } catch (error) {
      const isTransient = isVaultError(error, 'notFound', 'conflict', 'operationInProgress')
      if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) throw error
    }
    await sleep(RETRY_INTERVAL_MS, signal)
  }
}

/** A role may allow a transition without allowing the read that observes it, so a 403 counts as finished. */
export function waitForTransition(isFinished: () => Promise<boolean>, signal: AbortSignal): Promise<void> {
  const options = { signal, timeoutMs: TRANSITION_TIMEOUT_MS }
  return pollUntil(() => catchForbidden(isFinished(), true), options).catch(rethrowAsUnconfirmed)
}

interface Recovery<T> {
  recover(): Promise<T>
  findLive(): Promise<T | null>
}

/** Also resolves when an earlier attempt, or someone else, has made the recovery. */
export function runRecovery<T>({ recover, findLive }: Recovery<T>, signal: AbortSignal): Promise<T> {
  async function attemptRecovery(): Promise<T> {
    const result = (await catchNotFound(recover())) ?? (await catchForbidden(findLive(), null))
    if (result === null) throw new VaultError('notFound')
    return result
  }
  return runConfirmedWrite({ write: () => retryDuringTransition(attemptRecovery, signal), findResult: findLive })
}

interface Purge {
  purge(): Promise<unknown>
  isDeleted(): Promise<boolean>
  isLive(): Promise<boolean>
}

/** Also resolves when an earlier attempt has made the purge. Rejects with `conflict` when the target is live again. */
export async function runPurge({ purge, isDeleted, isLive }: Purge, signal: AbortSignal): Promise<void> {
  await runConfirmedWrite({
    async write() {
      const response = await catchNotFound(retryDuringTransition(purge, signal))
      if (response === null && (await isLive())) throw new VaultError('conflict')
      return true
    },
    findResult: async () => ((await isDeleted()) || (await isLive()) ? null : true),
  })
}

import { isVaultError } from './VaultError'

export interface GuardedWrite<T> {
  write(): Promise<T>
  /** Reads Azure's state and returns the result of an earlier `write`, or null when none was applied. */
  findResult(): Promise<T | null>
}

/** `input` identifies what is written: JSON data, such as the form's values. */
export type WriteOnce = <T>(input: unknown, operation: GuardedWrite<T>) => Promise<T>

/**
 * Returns a function for the attempts of a write that is not idempotent, such as a PUT that adds a version.
 * After an attempt with an unknown outcome it reads the state, and reads it again before it repeats that attempt.
 * An attempt with another `input` is a new write: the earlier one's result must not be reported as its own.
 */
export function createWriteOnce(): WriteOnce {
  let unconfirmedAttempt: { input: unknown } | null = null

  async function attemptWrite<T>(input: unknown, { write, findResult }: GuardedWrite<T>): Promise<T> {
    const isRepeated = unconfirmedAttempt !== null && JSON.stringify(unconfirmedAttempt.input) === JSON.stringify(input)
    const earlierResult = isRepeated ? await findResult() : null
    if (earlierResult !== null) return earlierResult
    try {
      return await write()
    } catch (error) {
      if (!isVaultError(error) || !error.details.isOutcomeUnknown) throw error
      unconfirmedAttempt = { input }
      const result = await findResult().catch(() => null)
      if (result === null) throw error
      return result
    }
  }

  return async (input, operation) => {
    const result = await attemptWrite(input, operation)
    unconfirmedAttempt = null
    return result
  }
}

/** Runs a write that is safe to repeat. After a lost response it reads the state before it reports a failure. */
export function runConfirmedWrite<T>(operation: GuardedWrite<T>): Promise<T> {
  return createWriteOnce()(null, operation)
}

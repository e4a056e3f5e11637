import { VaultError } from '../http/VaultError'

const MAX_REQUEST_COUNT = 32
/** Slow requests get at most this many of the slots, so that throttled and hanging vaults cannot occupy them all. */
const MAX_SLOW_REQUEST_COUNT = 12
const SLOW_THRESHOLD_MS = 2000

/** A chain with this priority goes first and is exempt from `MAX_SLOW_REQUEST_COUNT`. */
export const FOREGROUND_PRIORITY = Number.POSITIVE_INFINITY

/** Reads that must be sent one after another, such as the pages of a list. */
export interface RequestChain {
  /** Read whenever a slot is free. The highest goes first, and equal ones take turns. */
  getPriority(): number
  /** Resolves to true when another request follows. After the scheduler aborts `signal`, it repeats the call. */
  sendNext(signal: AbortSignal): Promise<boolean>
  signal?: AbortSignal
}

export interface RequestScheduler {
  /** Resolves after the chain's last request, and rejects with its first failure. */
  runChain(chain: RequestChain): Promise<void>
}

interface Task {
  chain: RequestChain
  /** True when the chain's last request exceeded `SLOW_THRESHOLD_MS`. */
  isSlow: boolean
  resolve(): void
  reject(error: unknown): void
}

export function createRequestScheduler(): RequestScheduler {
  const waitingTasks = new Set<Task>()
  const runningTasks = new Map<Task, AbortController>()
  const slowRunningTasks = new Set<Task>()

  const hasSlowSlot = ({ chain }: Task): boolean =>
    slowRunningTasks.size < MAX_SLOW_REQUEST_COUNT || chain.getPriority() === FOREGROUND_PRIORITY

  function findNextTask(): Task | null {
    let nextTask: Task | null = null
    let highestPriority = Number.NEGATIVE_INFINITY
    for (const task of waitingTasks) {
      const priority = task.chain.getPriority()
      if (priority <= highestPriority || (task.isSlow && !hasSlowSlot(task))) continue
      nextTask = task
      highestPriority = priority
    }
    return nextTask
  }

  function fillSlots(): void {
    while (runningTasks.size < MAX_REQUEST_COUNT) {
      const task = findNextTask()
      if (!task) return
      void sendRequest(task)
    }
  }

  function markSlow(task: Task): void {
    task.isSlow = true
    if (slowRunningTasks.has(task) || hasSlowSlot(task)) slowRunningTasks.add(task)
    else runningTasks.get(task)?.abort()
  }

  async function sendRequest(task: Task): Promise<void> {
    const controller = new AbortController()
    waitingTasks.delete(task)
    runningTasks.set(task, controller)
    if (task.isSlow) slowRunningTasks.add(task)
    task.isSlow = false
    const slowTimer = setTimeout(() => markSlow(task), SLOW_THRESHOLD_MS)

    let hasNext = false
    try {
      hasNext = await task.chain.sendNext(controller.signal)
      if (!hasNext) task.resolve()
    } catch (error) {
      hasNext = controller.signal.aborted
      if (!hasNext) task.reject(error)
    }

    clearTimeout(slowTimer)
    runningTasks.delete(task)
    slowRunningTasks.delete(task)
    // The chain is queued before the slot is filled, so a long chain never loses its slot to a shorter one.
    if (hasNext && !task.chain.signal?.aborted) waitingTasks.add(task)
    fillSlots()
  }

  return {
    runChain: (chain) =>
      new Promise((resolve, reject) => {
        if (chain.signal?.aborted) return reject(new VaultError('cancelled'))
        const task = { chain, isSlow: false, resolve, reject }
        chain.signal?.addEventListener('abort', () => {
          waitingTasks.delete(task)
          runningTasks.get(task)?.abort()
          reject(new VaultError('cancelled'))
        })
        waitingTasks.add(task)
        // Deferred, so that chains that are added together start in the order of their priority.
        void Promise.resolve().then(fillSlots)
      }),
  }
}

import { webcrypto } from 'node:crypto'

const TICK_MS = 2

/**
 * Web Crypto works in real time, on other threads, while a query advances the fake timers as fast as it can.
 * Until `operation` settles, each fake millisecond therefore takes a real one, so that no query times out early.
 */
async function runInRealTime(operation) {
  // The fake timers may be installed or removed before the operation settles.
  const { setInterval, clearInterval } = globalThis
  const timer = setInterval(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, TICK_MS), TICK_MS)
  try {
    return await operation
  } finally {
    clearInterval(timer)
  }
}

export const testCrypto = {
  getRandomValues: (array) => webcrypto.getRandomValues(array),
  randomUUID: () => webcrypto.randomUUID(),
  subtle: new Proxy(webcrypto.subtle, {
    get:
      (subtle, methodName) =>
      (...args) =>
        runInRealTime(subtle[methodName](...args)),
  }),
}

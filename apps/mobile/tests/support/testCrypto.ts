import { createCipheriv, createDecipheriv, KeyObject, webcrypto } from 'node:crypto'

const TICK_MS = 2
const TAG_BYTES = 16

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

/** The cache is encrypted in the background. Without other threads, that work never ends outside `act`. */
async function applyAesGcm(operation, { iv, additionalData }, key, data) {
  const bytes = new Uint8Array(data)
  const createCipher = operation === 'encrypt' ? createCipheriv : createDecipheriv
  const cipher = createCipher('aes-256-gcm', KeyObject.from(key), iv).setAAD(additionalData)
  const parts =
    operation === 'encrypt'
      ? [cipher.update(bytes), cipher.final(), cipher.getAuthTag()]
      : [cipher.setAuthTag(bytes.subarray(-TAG_BYTES)).update(bytes.subarray(0, -TAG_BYTES)), cipher.final()]
  return new Uint8Array(Buffer.concat(parts)).buffer
}

function callSubtle(methodName, ...args) {
  const isAesGcm = ['encrypt', 'decrypt'].includes(methodName) && args[0].name === 'AES-GCM'
  return isAesGcm ? applyAesGcm(methodName, ...args) : runInRealTime(webcrypto.subtle[methodName](...args))
}

export const testCrypto = {
  getRandomValues: (array) => webcrypto.getRandomValues(array),
  randomUUID: () => webcrypto.randomUUID(),
  subtle: new Proxy({}, { get: (_target, methodName) => callSubtle.bind(null, methodName) }),
}

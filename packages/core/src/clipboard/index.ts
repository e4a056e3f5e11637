export * from './systemClipboard'
export * from './timedClipboard'

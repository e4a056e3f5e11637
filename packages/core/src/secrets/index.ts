export * from './contentTypes'
export * from './generateValue'
export * from './valueSize'
export * from './writeSecret'

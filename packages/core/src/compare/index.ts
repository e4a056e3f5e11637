export * from './compareValues'
export * from './lineSegments'
export * from './readVersionPair'

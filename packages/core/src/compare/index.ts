export * from './compareValues'
export * from './lineSegments'
export * from './partSeparator'
export * from './readVersionPair'

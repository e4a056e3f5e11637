export * from './attributeChanges'
export * from './versionHistory'

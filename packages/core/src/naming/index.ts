export * from './nameParts'
export * from './nameRules'
export * from './suggestNames'

export * from './inventory'
export * from './inventoryState'
export * from './itemFilter'
export * from './vaultSummary'

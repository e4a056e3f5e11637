export * from './inventory'
export * from './inventoryState'

export * from './createFakeDevice'

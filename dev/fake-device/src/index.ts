export * from './createFakeDevice'
export * from './fakeModelServer'

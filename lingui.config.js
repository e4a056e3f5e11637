const { formatter } = require('@lingui/format-po')

module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  orderBy: 'message',
  catalogs: [
    {
      path: '<rootDir>/apps/mobile/src/locales/{locale}/messages',
      include: ['<rootDir>/apps/mobile/src', '<rootDir>/packages/ui/src'],
      exclude: ['**/*.test.*'],
    },
  ],
}

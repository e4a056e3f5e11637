const { withInfoPlist } = require('expo/config-plugins')

/** expo-task-manager declares the `fetch` background mode. The app's only task uses `processing`. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const UIBackgroundModes = plistConfig.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch')
    return { ...plistConfig, modResults: { ...plistConfig.modResults, UIBackgroundModes } }
  })
}

const { withGradleProperties } = require('expo/config-plugins')

/** AsyncStorage on Android holds 6 MB by default, which a few thousand cached items exceed. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB'
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key)
    return { ...gradleConfig, modResults: [...otherProperties, { type: 'property', key, value: String(megabytes) }] }
  })
}

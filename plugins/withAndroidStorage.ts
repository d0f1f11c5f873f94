import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins'

const KEY = 'AsyncStorage_db_size_in_MB'

/** Raises AsyncStorage's limit from 6 MB, which the queue, a large job and its Undo would pass. */
const withAndroidStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const others = modConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== KEY,
    )
    return { ...modConfig, modResults: [...others, { type: 'property', key: KEY, value: '64' }] }
  })

export default withAndroidStorage

import path from 'node:path'

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config'

/** Icons and plugins are left out: they shape only the native build, which the root makes. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const app = getConfig(path.dirname(projectRoot), { skipPlugins: true }).exp
  const { name, slug, version, scheme, userInterfaceStyle } = app
  return {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    ios: { bundleIdentifier: app.ios?.bundleIdentifier },
    android: { package: app.android?.package },
  }
}

import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { difference, partition, uniq } from 'es-toolkit'
import { AndroidConfig, XML } from 'expo/config-plugins'

import { autolinking, prebuiltProject, ROOT } from './support/expo'

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest

const MANIFEST = 'src/main/AndroidManifest.xml'

const project = prebuiltProject('android')
let manifest: AndroidConfig.Manifest.AndroidManifest

beforeAll(async () => {
  manifest = await readAndroidManifestAsync(join(project, 'app', MANIFEST))
})

async function libraryManifests() {
  const { modules } = await autolinking('resolve', 'android')
  const { dependencies } = await autolinking('react-native-config', 'android')
  const libraries = [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ]
  const paths = libraries.map(({ sourceDir }) => join(sourceDir, MANIFEST))
  return Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync))
}

/** What is left once Android's build has merged the libraries' manifests into the app's. */
async function mergedPermissions() {
  const manifests = [manifest, ...(await libraryManifests())]
  const entries = manifests.flatMap((each) => each.manifest['uses-permission'] ?? [])
  const [blocked, wanted] = partition(entries, (entry) => entry.$['tools:node'] === 'remove')
  const nameOf = (entry) => entry.$['android:name']
  return uniq(difference(wanted.map(nameOf), blocked.map(nameOf))).sort()
}

/** React Native sets it, unless the project's Gradle properties do. */
function targetSdk() {
  const settings = [
    join(project, 'gradle.properties'),
    join(ROOT, 'node_modules/react-native/gradle/libs.versions.toml'),
  ].map((path) => readFileSync(path, 'utf8'))
  return Number(/targetSdk\w* ?= ?"?(\d+)/.exec(settings.join('\n'))?.[1])
}

describe('the app', () => {
  test('holds only the permissions that it uses', async () => {
    expect(await mergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ])
  })

  // From 37 on, ACCESS_LOCAL_NETWORK must be requested, or every LAN address times out.
  test('targets an Android version that needs no permission for the local network', () => {
    expect(targetSdk()).toBeLessThanOrEqual(36)
  })

  test('has its own package name', () => {
    const gradle = readFileSync(join(project, 'app/build.gradle'), 'utf8')
    expect(gradle).toContain("applicationId 'app.farbay'")
  })

  test('may use plain HTTP in a release build', () => {
    expect(getMainApplicationOrThrow(manifest).$['android:usesCleartextTraffic']).toBe('true')
  })

  test.each([
    ['rotates', 'android:screenOrientation', 'unspecified'],
    ['plays picture-in-picture', 'android:supportsPictureInPicture', 'true'],
  ])('%s', (_purpose, attribute, value) => {
    expect(getMainActivityOrThrow(manifest).$[attribute]).toBe(value)
  })

  test.each(['farbay', 'magnet'])('opens %s links', (scheme) => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain(scheme)
  })

  // A new activity would restart the app: at a change of appearance, or as a video starts to float.
  test.each(['uiMode', 'smallestScreenSize'])('keeps its activity when %s changes', (change) => {
    expect(getMainActivityOrThrow(manifest).$['android:configChanges']).toContain(change)
  })

  test.each([
    ['SEND', ['text/plain', 'image/*', 'audio/*', 'application/*']],
    ['SEND_MULTIPLE', ['image/*', 'audio/*', 'application/*']],
  ])('is offered for %s of %j', (action, types) => {
    expect(getMainActivityOrThrow(manifest)['intent-filter']).toContainEqual({
      action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: types.map((type) => ({ $: { 'android:mimeType': type } })),
    })
  })

  test('leaves VLC out', async () => {
    const { modules } = await autolinking('resolve', 'android')
    expect(modules.map(({ packageName }) => packageName)).not.toContain('expo-libvlc-player')
  })

  test('links the pinned tunnel', async () => {
    const { modules } = await autolinking('resolve', 'android')
    expect(modules.find(({ packageName }) => packageName === 'pinned-tunnel')).toMatchObject({
      projects: [{ modules: [{ classifier: 'app.farbay.pinnedtunnel.PinnedTunnelModule' }] }],
    })
  })
})

describe("the app's own Kotlin", () => {
  const readSource = (name: string) =>
    readFileSync(join(project, `app/src/main/java/app/farbay/${name}.kt`), 'utf8')

  test('sets up OkHttp before React Native makes a client', () => {
    expect(readSource('MainApplication')).toMatch(/sendEachPostOnce\(\).*loadReactNative\(this\)/s)
  })

  test('forgets an old share before expo-share-intent can read it', () => {
    expect(readSource('MainActivity')).toMatch(/forgetHandledIntent\(.*super\.onCreate/s)
  })

  test('keeps a share that restores the activity', () => {
    expect(readSource('MainActivity')).toMatch(/fun onNewIntent\([^}]*keepAsInitialUrl/)
  })

  test('keeps shared files before expo-share-intent can hand them over', () => {
    expect(readSource('MainActivity')).toMatch(/keepSharedFiles\(intent\)\s+super\.onNewIntent/)
  })

  test.each(['SendOnce', 'LaunchIntent'])('includes %s.kt', (name) => {
    expect(readSource(`hooks/${name}`)).toContain('package app.farbay.hooks')
  })
})

describe('the service for transfers', () => {
  test('is declared with the type that it is started with', () => {
    expect(getMainApplicationOrThrow(manifest).service).toContainEqual({
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'dataSync',
      },
    })
  })

  test('has the icon that its notification names', () => {
    const icon = 'app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp'
    expect(existsSync(join(project, icon))).toBe(true)
  })
})

describe('the backup', () => {
  const onlySnapshot = { include: [{ $: { domain: 'file', path: 'cloud-backup.json' } }] }
  const readRules = (name: string) =>
    XML.readXMLAsync({ path: join(project, `app/src/main/res/xml/${name}.xml`) })

  test("is on, under the app's own rules", () => {
    expect(getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test('holds only the snapshot up to Android 11', async () => {
    expect(await readRules('backup_rules')).toEqual({ 'full-backup-content': onlySnapshot })
  })

  test('holds only the snapshot from Android 12, also when it goes from phone to phone', async () => {
    expect(await readRules('data_extraction_rules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [onlySnapshot],
        'device-transfer': [onlySnapshot],
      },
    })
  })
})

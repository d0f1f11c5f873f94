import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import plist from '@expo/plist'

import { autolinking, prebuiltProject } from './support/expo'
import { version } from '../../package.json'

const project = prebuiltProject('ios')

const read = (path: string) => readFileSync(join(project, path), 'utf8')
const readPlist = (path: string) => plist.parse(read(path))

function appBuildSettings() {
  const settings = read('Farbay.xcodeproj/project.pbxproj').split('buildSettings = {')
  return settings.find((block) => /PRODUCT_BUNDLE_IDENTIFIER = "?app\.farbay"?;/.test(block))
}

describe('Info.plist', () => {
  const info = () => readPlist('Farbay/Info.plist')

  test.each([
    ['names the app', 'CFBundleDisplayName', 'Farbay'],
    ['takes the version from package.json', 'CFBundleShortVersionString', version],
    ['follows dark mode', 'UIUserInterfaceStyle', 'Automatic'],
    ['allows plain HTTP to any name', 'NSAppTransportSecurity', { NSAllowsArbitraryLoads: true }],
    ['declares only exempt encryption', 'ITSAppUsesNonExemptEncryption', false],
    ['names no iCloud Drive folder', 'NSUbiquitousContainers', undefined],
    ['shares the downloads', 'UIFileSharingEnabled', true],
    ['lets the Files app open the downloads', 'LSSupportsOpeningDocumentsInPlace', true],
    [
      'runs in the background only for music and picture-in-picture',
      'UIBackgroundModes',
      ['audio'],
    ],
  ])('%s', (_purpose, key, value) => {
    expect(info()[key]).toEqual(value)
  })

  test('asks only for the local network, photos and Face ID, in its own words', () => {
    const texts = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'))
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Farbay'),
      NSFaceIDUsageDescription: expect.stringContaining('app lock'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('your NAS'),
      NSLocalNetworkUsageDescription: expect.stringContaining('your NAS'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('your NAS'),
    })
  })

  test.each(['farbay', 'magnet'])('opens %s links', (scheme) => {
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme)
  })

  test('allows landscape', () => {
    expect(info().UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft')
  })

  test('declares a scene', () => {
    expect(info()).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations')
  })
})

describe('the app', () => {
  test('is built for iPhone and iPad', () => {
    expect(appBuildSettings()).toContain('TARGETED_DEVICE_FAMILY = "1,2";')
  })

  test("is entitled only to its app group and iCloud's key-value store", () => {
    expect(readPlist('Farbay/Farbay.entitlements')).toEqual({
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      'com.apple.security.application-groups': expect.any(Array),
    })
  })

  test('links VLC', async () => {
    const { modules } = await autolinking('resolve', 'apple')
    expect(modules.map(({ packageName }) => packageName)).toContain('expo-libvlc-player')
  })

  test("leaves out the library for Android's background service", async () => {
    const { dependencies } = await autolinking('react-native-config', 'ios')
    expect(Object.keys(dependencies)).not.toContain('react-native-background-actions')
  })

  test('links the module that keeps downloads out of the backup', async () => {
    const { modules } = await autolinking('resolve', 'apple')
    expect(modules.find(({ packageName }) => packageName === 'backup-exclusion')).toMatchObject({
      pods: [{ podName: 'BackupExclusion' }],
      modules: [{ class: 'BackupExclusionModule' }],
    })
  })

  test('links the pinned tunnel', async () => {
    const { modules } = await autolinking('resolve', 'apple')
    expect(modules.find(({ packageName }) => packageName === 'pinned-tunnel')).toMatchObject({
      pods: [{ podName: 'PinnedTunnel' }],
      modules: [{ class: 'PinnedTunnelModule' }],
    })
  })
})

describe('the share extension', () => {
  test('is offered for text, and for one link, photo, video or file', () => {
    const { NSExtension } = readPlist('ShareExtension/ShareExtension-Info.plist')
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsFileWithMaxCount: 1,
      NSExtensionActivationSupportsImageWithMaxCount: 1,
      NSExtensionActivationSupportsMovieWithMaxCount: 1,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    })
  })

  test("opens the app through the app's own scheme", () => {
    expect(read('ShareExtension/ShareViewController.swift')).toMatch(/shareProtocol.* = "farbay"/)
  })

  test.each(['Farbay', 'ShareExtension'])('hands over through a group that %s is in', (target) => {
    const entitlements = readPlist(`${target}/${target}.entitlements`)
    expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.farbay'])
  })
})

describe.each(['Farbay', 'ShareExtension'])('the privacy manifest of %s', (target) => {
  const manifest = () => readPlist(`${target}/PrivacyInfo.xcprivacy`)

  test("gives the reason for using the app group's defaults", () => {
    expect(manifest().NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
    })
  })

  test('declares no tracking and no collected data', () => {
    expect(manifest()).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] })
  })
})

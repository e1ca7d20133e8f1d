import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import {
  readManifest,
  readPlist,
  readText,
  readXml,
  REPOSITORY_DIRECTORY,
} from './projectFiles'

const { dependencies } = JSON.parse(readText('package.json'))

function listLibraryManifests() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main`)
    .filter((directory) => existsSync(join(REPOSITORY_DIRECTORY, directory)))
    .flatMap((directory) =>
      readdirSync(join(REPOSITORY_DIRECTORY, directory))
        .filter((name) => name.startsWith('AndroidManifest'))
        .map((name) => readXml(`${directory}/${name}`).manifest)
    )
}

describe('Android', () => {
  test('the release manifest removes INTERNET, whichever library adds it', () => {
    expect(readManifest('release')['uses-permission']).toContainEqual({
      name: 'android.permission.INTERNET',
      node: 'remove',
    })
  })

  test('the app and its npm libraries request only the documented permissions', () => {
    const permissions = [
      readManifest('main'),
      readManifest('release'),
      ...listLibraryManifests(),
    ].flatMap((manifest) => manifest['uses-permission'] ?? [])
    const names = new Set(permissions.map(({ name }) => name))
    for (const { name, node } of permissions) {
      if (node === 'remove') names.delete(name)
    }

    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ])
  })

  test('backup is off', () => {
    expect(readManifest('main').application).toMatchObject({
      allowBackup: 'false',
      fullBackupContent: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    })
  })

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    (section) => {
      const rules = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml'
      )['data-extraction-rules']

      expect(rules[section]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          (domain) => ({ domain, path: '.' })
        ),
      })
    }
  )

  test('the install referrer library is left out', () => {
    expect(readText('android/app/build.gradle')).toContain(
      'exclude group: "com.android.installreferrer"'
    )
  })
})

describe('iOS', () => {
  test('Application Support and Documents are marked as excluded from backup', () => {
    const source = readText('ios/Stillvoice/BackupExclusion.swift')

    expect(source).toMatch(
      /\.applicationSupportDirectory,\s+\.documentDirectory/
    )
    expect(source).toContain('isExcludedFromBackup = true')
  })

  test('the backup exclusion runs before React Native starts', () => {
    expect(readText('ios/Stillvoice/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^{]+\{\s+excludeUserDataFromBackup\(\)/
    )
  })

  test('audio is stored in Application Support', () => {
    expect(readText('src/platform/platformServices.ts')).toContain(
      '${fileSystem.LibraryDirectoryPath}/Application Support'
    )
  })

  test('async-storage is the major version that stores in Application Support', () => {
    expect(dependencies['@react-native-async-storage/async-storage']).toMatch(
      /^3\./
    )
  })

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('ios/Stillvoice/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })
})

describe('both platforms', () => {
  const ONNX_DIRECTORY = 'node_modules/onnxruntime-react-native'
  const onnxVersion = dependencies['onnxruntime-react-native']

  test('ONNX Runtime is older than 1.29, the first version with telemetry', () => {
    const [major, minor] = onnxVersion.split('.').map(Number)

    expect(major).toBe(1)
    expect(minor).toBeLessThan(29)
  })

  test("ONNX Runtime's native libraries are pinned to the package's version", () => {
    expect(readText(`${ONNX_DIRECTORY}/android/build.gradle`)).toContain(
      `onnxruntime-android:${onnxVersion}@aar`
    )
    expect(
      readText(`${ONNX_DIRECTORY}/onnxruntime-react-native.podspec`)
    ).toContain(`"onnxruntime-c", "${onnxVersion}"`)
  })

  test("NetInfo's reachability request is off", () => {
    expect(readText('src/platform/system.ts')).toContain(
      'NetInfo.configure({ reachabilityShouldRun: () => false })'
    )
  })
})

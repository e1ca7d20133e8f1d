import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import xcode from 'xcode'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { readPlist, readText, REPOSITORY_DIRECTORY } from './projectFiles'

const IOS_DIRECTORY = join(REPOSITORY_DIRECTORY, 'ios')
const infoPlist = readPlist('ios/Stillvoice/Info.plist')
const project = xcode
  .project(join(IOS_DIRECTORY, 'Stillvoice.xcodeproj/project.pbxproj'))
  .parseSync()

function listBuiltFiles(phaseName) {
  const { PBXBuildFile, [phaseName]: phases } = project.hash.project.objects
  return Object.values(phases)[0].files.map(
    ({ value }) => PBXBuildFile[value].fileRef_comment
  )
}

function listFiles(directory, extension) {
  return readdirSync(join(REPOSITORY_DIRECTORY, directory)).filter((name) =>
    name.endsWith(extension)
  )
}

test('every file that the project references exists', () => {
  const paths = Object.values(project.pbxFileReferenceSection())
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map(({ path }) => path.replaceAll('"', ''))
    .filter((path) => !basename(path).startsWith('Pods-'))

  expect(paths).toContain('Stillvoice/AppDelegate.swift')
  expect(
    paths.filter((path) => !existsSync(join(IOS_DIRECTORY, path)))
  ).toEqual([])
})

test('every Swift file of the app is compiled', () => {
  expect(listBuiltFiles('PBXSourcesBuildPhase').sort()).toEqual(
    listFiles('ios/Stillvoice', '.swift')
  )
})

test('every font is bundled and registered', () => {
  const allFonts = expect.arrayContaining(listFiles('assets/fonts', '.ttf'))

  expect(listBuiltFiles('PBXResourcesBuildPhase')).toEqual(allFonts)
  expect(infoPlist.UIAppFonts).toEqual(allFonts)
})

test('the version is that of package.json', () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    JSON.parse(readText('package.json')).version
  )
})

test.each(infoPlist.CFBundleLocalizations)(
  'every purpose string has a translation in %s',
  (language) => {
    const strings = readText(
      `ios/Stillvoice/${language}.lproj/InfoPlist.strings`
    )
    const keys = [...strings.matchAll(/^"(\w+)" = ".+";$/gm)].map(
      ([, key]) => key
    )

    expect(keys).toEqual(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))
    )
  }
)

describe('the build phase that bundles the graphs', () => {
  function writeFiles(directory, names) {
    mkdirSync(directory, { recursive: true })
    for (const name of names) writeFileSync(join(directory, name), name)
  }

  function runBuildPhase({ builtNames, bundledNames = [] }) {
    const rootDirectory = createTemporaryDirectory()
    const bundledDirectory = join(rootDirectory, 'Still voice.app/graphs')
    writeFiles(join(rootDirectory, 'ios'), [])
    writeFiles(join(rootDirectory, 'model/output'), builtNames)
    writeFiles(bundledDirectory, bundledNames)
    const result = spawnSync(join(IOS_DIRECTORY, 'scripts/bundle-graphs.sh'), {
      encoding: 'utf8',
      env: {
        ...process.env,
        SRCROOT: join(rootDirectory, 'ios'),
        TARGET_BUILD_DIR: rootDirectory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Still voice.app',
      },
    })
    return { ...result, bundledNames: readdirSync(bundledDirectory) }
  }

  test("replaces an earlier build's graphs", () => {
    const { bundledNames } = runBuildPhase({
      builtNames: ['mix.onnx', 'neural.onnx'],
      bundledNames: ['stale.onnx'],
    })

    expect(bundledNames).toEqual(['mix.onnx', 'neural.onnx'])
  })

  test('fails without the neural model, and names the fix', () => {
    const { status, stderr } = runBuildPhase({ builtNames: ['mix.onnx'] })

    expect(status).toBe(1)
    expect(stderr).toMatch(/^error: .*npm run build:model/)
  })
})

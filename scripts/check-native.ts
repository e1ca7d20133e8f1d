/** Checks the native code as far as is possible without Xcode or the Android SDK. */
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { assertEmpty, runChecks, runCommand } from './native/runChecks'
import { findMissingSignatures } from './native/specSignatures'

const MODULE_DIRECTORIES = readdirSync('modules')
  .map((name) => join('modules', name))
  .filter((directory) => existsSync(join(directory, 'nitro.json')))

/** tree-sitter parses an extra token as ERROR, and a missing one as empty. */
const SWIFT_SYNTAX_RULE = JSON.stringify({
  id: 'syntax',
  language: 'swift',
  severity: 'error',
  rule: {
    any: [
      { kind: 'ERROR' },
      { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } },
    ],
  },
})

function readPackage(directory: string): {
  name: string
  dependencies: Record<string, string>
} {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'))
}

function checkGeneratedCode(temporaryDirectory: string): void {
  for (const directory of MODULE_DIRECTORIES) {
    const outputDirectory = join(temporaryDirectory, directory)
    runCommand('nitrogen', ['--out', outputDirectory], directory)
    const generatedDirectory = join(directory, 'nitrogen/generated')
    runCommand('diff', ['-r', generatedDirectory, outputDirectory])
  }
}

function checkSignatures(): void {
  assertEmpty(
    MODULE_DIRECTORIES.flatMap(findMissingSignatures),
    'no implementation declares:'
  )
}

function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runCommand('react-native', ['config']))
  const libraryNames = Object.keys(readPackage('.').dependencies).filter(
    (name) => existsSync(join('node_modules', name, 'android'))
  )
  const moduleNames = MODULE_DIRECTORIES.map((path) => readPackage(path).name)
  const unlinkedNames = [...new Set([...libraryNames, ...moduleNames])].filter(
    (name) => {
      const { ios, android } = dependencies[name]?.platforms ?? {}
      return !ios?.podspecPath || !android?.packageInstance
    }
  )
  assertEmpty(unlinkedNames, 'not linked on both platforms:')
}

function checkPodInstallation(): void {
  const { project } = JSON.parse(runCommand('react-native', ['config']))
  if (!project.ios.automaticPodsInstallation) {
    throw new Error('project.ios.automaticPodsInstallation must be true')
  }
}

function checkPatches(): void {
  runCommand('patch-package', ['--error-on-fail', '--error-on-warn'])
}

function checkKotlinStyle(): void {
  runCommand('ktlint', [
    'android/app/src/**/*.kt',
    'modules/*/android/src/**/*.kt',
  ])
}

function checkSwiftSyntax(): void {
  runCommand('ast-grep', [
    'scan',
    `--inline-rules=${SWIFT_SYNTAX_RULE}`,
    '--report-style=short',
    '--globs=!**/nitrogen/**',
    'ios',
    'modules',
  ])
}

runChecks({
  "nitrogen's output is current": checkGeneratedCode,
  'Swift and Kotlin declare every method of the specs': checkSignatures,
  'autolinking finds every module': checkAutolinking,
  '`npm run ios` installs the pods': checkPodInstallation,
  'patches apply': checkPatches,
  'Kotlin passes ktlint': checkKotlinStyle,
  'Swift parses': checkSwiftSyntax,
})

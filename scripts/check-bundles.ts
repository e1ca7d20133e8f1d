/** Builds the release JavaScript of both platforms, as Xcode and Gradle do. */
import { readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { assertEmpty, runChecks, runCommand } from './native/runChecks'

const HERMESC_PATH = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)

const TOOLING_PATH = /^(bench|dev|e2e|model|scripts|test)\/|^src\/.*\.test\./

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.js`)
  const sourceMapPath = `${bundlePath}.map`
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ])

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8')
  )
  const paths = sources.map((source) => relative('.', source))
  if (!paths.includes('index.js')) {
    throw new Error('the source map has no path that resolves to index.js')
  }
  assertEmpty(
    paths.filter((path) => TOOLING_PATH.test(path)),
    'the bundle holds tooling:'
  )
}

runChecks({
  'iOS release bundle': (directory) => checkBundle('ios', directory),
  'Android release bundle': (directory) => checkBundle('android', directory),
})

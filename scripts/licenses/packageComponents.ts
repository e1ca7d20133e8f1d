import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, relative } from 'node:path'
import { dependencies } from '../../package.json'
import { runCommand } from '../native/runChecks'
import { getStandardText, type Component } from './component'

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/

/** For packages that have no license file, and whose `author` is not the holder. */
const COPYRIGHT_HOLDERS: [RegExp, string][] = [
  [/^onnxruntime-/, 'Microsoft Corporation'],
  [
    /^(@react-native\/|deprecated-react-native-|metro-)/,
    'Meta Platforms, Inc. and affiliates',
  ],
]

interface Manifest {
  name: string
  license?: string
  author?: string | { name: string }
}

/** The direct dependencies, but for the app's own modules and its install step. */
export const SHIPPED_DEPENDENCIES = Object.keys(dependencies).filter(
  (name) => !name.startsWith('@stillvoice/') && name !== 'patch-package'
)

/** Reads the release bundle's source map, which leaves out the build tools. */
function listBundledDirectories(platform: string): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'licenses-'))
  const sourceMapPath = join(outputDirectory, 'bundle.map')
  try {
    runCommand('react-native', [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${join(outputDirectory, 'bundle.js')}`,
      `--sourcemap-output=${sourceMapPath}`,
    ])
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(sourceMapPath, 'utf8')
    )
    return sources.flatMap(
      (source) =>
        PACKAGE_DIRECTORY_PATTERN.exec(relative('.', source))?.[0] ?? []
    )
  } finally {
    rmSync(outputDirectory, { recursive: true })
  }
}

function getCopyright({ name, author }: Manifest): string {
  const authorName =
    typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name
  const holder =
    COPYRIGHT_HOLDERS.find(([pattern]) => pattern.test(name))?.[1] ?? authorName
  if (!holder)
    throw new Error(`package ${name} needs an entry in COPYRIGHT_HOLDERS`)
  return `Copyright (c) ${holder}`
}

function readComponent(directory: string): Component {
  const manifest: Manifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8')
  )
  const { name, license } = manifest
  if (!license) throw new Error(`package ${name} declares no license`)
  const fileName = readdirSync(directory).find((entry) =>
    /^licen[cs]e/i.test(entry)
  )
  const text = fileName
    ? readFileSync(join(directory, fileName), 'utf8')
    : getStandardText(license, getCopyright(manifest))
  return { name, license, text }
}

export function getPackageComponents(): Component[] {
  const directories = new Set([
    ...['ios', 'android'].flatMap(listBundledDirectories),
    ...SHIPPED_DEPENDENCIES.map((name) => `node_modules/${name}`),
  ])
  const components = [...directories].map(readComponent)
  return [...new Map(components.map((item) => [item.name, item])).values()]
}

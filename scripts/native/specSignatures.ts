import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const LANGUAGES = [
  {
    specDirectory: 'nitrogen/generated/ios/swift',
    specFileName: /^Hybrid\w+Spec\.swift$/,
    specMethod: /^ {2}(func .* throws -> .*)$/gm,
    sourceDirectory: 'ios',
  },
  {
    specDirectory: 'nitrogen/generated/android/kotlin',
    specFileName: /Hybrid\w+Spec\.kt$/,
    specMethod: /^ {2}abstract (fun .*)$/gm,
    sourceDirectory: 'android/src/main/java',
  },
]

function readSources(directory: string, fileName: RegExp): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => fileName.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n')
}

/** Drops whitespace, punctuation, and the return types that may be omitted. */
function normalizeSource(source: string): string {
  return source.replace(/-> Void|: Unit|[\s(),]/g, '')
}

/** Returns the generated method signatures that no source file declares. */
export function findMissingSignatures(moduleDirectory: string): string[] {
  return LANGUAGES.flatMap((language) => {
    const specs = readSources(
      join(moduleDirectory, language.specDirectory),
      language.specFileName
    )
    const sources = normalizeSource(
      readSources(
        join(moduleDirectory, language.sourceDirectory),
        /\.(swift|kt)$/
      )
    )
    return [...specs.matchAll(language.specMethod)]
      .map(([, signature = '']) => signature)
      .filter((signature) => !sources.includes(normalizeSource(signature)))
      .map((signature) => `${moduleDirectory}: ${signature}`)
  })
}

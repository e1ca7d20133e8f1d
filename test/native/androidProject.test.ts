import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { readManifest, readText, REPOSITORY_DIRECTORY } from './projectFiles'

const MAIN_DIRECTORY = 'android/app/src/main'
const { application } = readManifest('main')

function listResourceFiles() {
  const directory = `${MAIN_DIRECTORY}/res`
  return readdirSync(join(REPOSITORY_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith('.xml'))
    .map((path) => `${directory}/${path}`)
}

/** Returns the references, such as `@color/accent`, that a file defines. */
function listDefinedResources(path) {
  const [, type, name] = /res\/([a-z]+)[^/]*\/(\w+)\.xml$/.exec(path)
  if (type !== 'values') return [`@${type}/${name}`]
  return [...readText(path).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
    ([, valueType, valueName]) => `@${valueType}/${valueName}`
  )
}

test('every resource that the project references is defined', () => {
  const resourceFiles = listResourceFiles()
  const references = [
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
    ...resourceFiles,
  ].flatMap((path) => readText(path).match(/@\w+\/[\w.]+/g) ?? [])

  expect(references).toContain('@mipmap/ic_launcher')
  expect(resourceFiles.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references)
  )
})

test('the activity renders the component that index.js registers', () => {
  const { name } = JSON.parse(readText('app.json'))

  expect(
    readText(`${MAIN_DIRECTORY}/java/app/stillvoice/MainActivity.kt`)
  ).toContain(`getMainComponentName(): String = "${name}"`)
})

test('the playback service is a class of react-native-audio-api', () => {
  const sourcePath = join(
    REPOSITORY_DIRECTORY,
    'node_modules/react-native-audio-api/android/src/main/java',
    `${application.service.name.replaceAll('.', '/')}.kt`
  )

  expect(existsSync(sourcePath)).toBe(true)
})

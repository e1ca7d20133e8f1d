import { fileURLToPath } from 'node:url'
import { fileUriToPath, pathToFileUri } from './fileUris'

const PATH = '/Application Support/exports/100% café #2? 🎙.m4a'

test('a URL parser reads the path back from its URI', () => {
  expect(fileURLToPath(pathToFileUri(PATH))).toBe(PATH)
})

test('converting a path to a URI and back changes nothing', () => {
  expect(fileUriToPath(pathToFileUri(PATH))).toBe(PATH)
})

test('a content URI has no path', () => {
  expect(() => fileUriToPath('content://media/1')).toThrow(RangeError)
})

import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { XMLParser } from 'fast-xml-parser'
import plist from 'plist'

export const REPOSITORY_DIRECTORY = join(__dirname, '../..')

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) =>
    ['uses-permission', 'intent-filter', 'action', 'exclude'].includes(name),
})

export function readText(path) {
  return readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8')
}

export function readXml(path) {
  return xmlParser.parse(readText(path))
}

export function readPlist(path) {
  return plist.parse(readText(path))
}

export function readManifest(sourceSet) {
  return readXml(`android/app/src/${sourceSet}/AndroidManifest.xml`).manifest
}

/** Writes the Licenses screen's data and THIRD_PARTY_NOTICES.md. Run it after changing a dependency. */
import { writeFileSync } from 'node:fs'
import { splitParagraphs, type Component } from './licenses/component'
import {
  getAssetComponents,
  getNativeComponents,
} from './licenses/embeddedComponents'
import { getPackageComponents } from './licenses/packageComponents'
import { runCommand } from './native/runChecks'

const DATA_PATH = 'src/screens/licenses/licenses.json'
const NOTICES_PATH = 'THIRD_PARTY_NOTICES.md'

function compareNames(a: Component, b: Component): number {
  return a.name.replace('@', '').localeCompare(b.name.replace('@', ''), 'en')
}

/** Stores each distinct paragraph once: most licenses differ only by their copyright. */
function formatData(components: Component[]): string {
  const paragraphs = [
    ...new Set(components.flatMap(({ text }) => splitParagraphs(text))),
  ]
  return JSON.stringify({
    components: components.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndices: splitParagraphs(text).map((paragraph) =>
        paragraphs.indexOf(paragraph)
      ),
    })),
    paragraphs,
  })
}

function formatNotices(components: Component[]): string {
  const rows = components.map(({ name, license, text }) => {
    const copyright = splitParagraphs(text).find((paragraph) =>
      /^(Copyright|©) /.test(paragraph)
    )
    return `| ${name} | ${license} | ${copyright?.replace(/\s*[<(](http|[^ ]+@| )[^>)]*[>)]/g, '') ?? ''} |`
  })
  return [
    '# Third-party notices',
    '',
    'The phone app includes the works below. Their full license texts are in the app, under Settings, and in',
    `[licenses.json](${DATA_PATH}). \`npm run licenses\` writes both files from the release bundles;`,
    'works that have no npm package are listed in `scripts/licenses/embeddedComponents.ts`.',
    '',
    'Stillvoice changes the DeepFilterNet 3 graphs and keeps their weights. The Android app also includes the Google Play',
    'Billing Library, which is not open source and comes under Google’s own terms.',
    '',
    '| Work | License | Copyright |',
    '| --- | --- | --- |',
    ...rows,
  ].join('\n')
}

const components = [
  ...getAssetComponents(),
  ...[...getPackageComponents(), ...getNativeComponents()].sort(compareNames),
]
writeFileSync(DATA_PATH, formatData(components))
writeFileSync(NOTICES_PATH, formatNotices(components))
runCommand('prettier', ['--write', DATA_PATH, NOTICES_PATH])

import { SHIPPED_DEPENDENCIES } from '../../../scripts/licenses/packageComponents'
import licenses from './licenses.json'

test('lists every shipped dependency; if not, run `npm run licenses`', () => {
  const names = licenses.components.map(({ name }) => name)

  expect(SHIPPED_DEPENDENCIES.filter((name) => !names.includes(name))).toEqual(
    []
  )
})

test('no license text keeps a template placeholder as its copyright', () => {
  expect(
    licenses.paragraphs.filter((text) => /<year>|<owner>/.test(text))
  ).toEqual([])
})

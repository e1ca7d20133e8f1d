import { createI18n } from './createI18n'
import { en } from './locales/en'
import { fr } from './locales/fr'

function listPlaceholders(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{\w+/g))].map(
          (name) => `${prefix}${key} ${name}`
        )
      : listPlaceholders(value, `${prefix}${key}.`)
  )
}

test('uses the first preferred language that has a translation', () => {
  expect(createI18n(['de-DE', 'fr-CA', 'en-US']).t('cancel')).toBe('Annuler')
})

test('falls back to English', () => {
  expect(createI18n(['ja-JP']).t('cancel')).toBe('Cancel')
})

test('follows French plural rules, where zero is singular', () => {
  expect(createI18n(['fr-FR']).t('units.seconds', { count: 0 })).toBe(
    '0 seconde'
  )
})

test('leaves markup and placeholders in a title as text', () => {
  const title = '<b>Q&A</b> {{title}} $t(cancel)'

  expect(
    createI18n(['en-US']).t('library:rename.discardMessage', { title })
  ).toBe(`“${title}” hasn’t been saved.`)
})

test('each French message has the placeholders of the English one', () => {
  expect(listPlaceholders(fr).sort()).toEqual(listPlaceholders(en).sort())
})

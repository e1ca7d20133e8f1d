import { getSourceFileName, getTitleFromFileName } from './fileNames'

test.each([
  ['Interview.m4a', 'Interview'],
  ['call.3gp', 'call'],
  ['Meeting 2027.01.10', 'Meeting 2027.01.10'],
  ['Dr. Smith', 'Dr. Smith'],
  ['Talk with J.Smith', 'Talk with J.Smith'],
  [null, ''],
])('the title of %p is %p', (name, expectedTitle) => {
  expect(getTitleFromFileName(name)).toBe(expectedTitle)
})

test.each([
  ['../Memo.M4A', 'source.m4a'],
  ['a.b/../c', 'source'],
  [null, 'source'],
])('the source of %p is stored as %p', (name, expectedName) => {
  expect(getSourceFileName(name)).toBe(expectedName)
})

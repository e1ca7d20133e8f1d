import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { createTemporaryDirectory } from '../test/support/temporaryDirectory'
import { writeGraphs } from './writeGraphs'

test('a changed graph is replaced', () => {
  const directory = join(createTemporaryDirectory(), 'output')
  writeGraphs(directory, { first: Uint8Array.of(1) })
  writeGraphs(directory, { first: Uint8Array.of(2) })
  expect([...readFileSync(join(directory, 'first.onnx'))]).toEqual([2])
})

test('an unchanged graph is not written again', () => {
  const directory = createTemporaryDirectory()
  writeGraphs(directory, { first: Uint8Array.of(1) })
  const { ino } = statSync(join(directory, 'first.onnx'))
  writeGraphs(directory, { first: Uint8Array.of(1) })
  expect(statSync(join(directory, 'first.onnx')).ino).toBe(ino)
})

test('a graph that is no longer built is deleted', () => {
  const directory = createTemporaryDirectory()
  writeGraphs(directory, { first: Uint8Array.of(1), second: Uint8Array.of(2) })
  writeGraphs(directory, { second: Uint8Array.of(2) })
  expect(readdirSync(directory)).toEqual(['second.onnx'])
})

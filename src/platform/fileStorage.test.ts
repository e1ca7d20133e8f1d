import { createFileStorage } from './fileStorage'

function createStorage({ fileAccess = {}, fileSystem = {} }) {
  return createFileStorage({
    fileAccess,
    fileSystem,
    dataDirectory: '/app data',
    cacheDirectory: '/cache',
  })
}

/** `blocks` holds each block's byte count, or the error that it fails with. */
function startCopy({ declaredBytes, blocks, onProgress = () => {} }) {
  const calls = []
  const controller = new AbortController()
  const copy = {
    async copyBlock() {
      calls.push('copyBlock')
      const block = blocks.shift() ?? 0
      if (block instanceof Error) throw block
      return block
    },
    close: async () => calls.push('close'),
  }
  const storage = createStorage({
    fileAccess: {
      getFileSize: async () => declaredBytes,
      openCopy: async () => copy,
      flushFile: async (uri) => calls.push(`flush ${uri}`),
    },
  })
  const completion = storage.copyFile('content://source', 'file:///copy', {
    signal: controller.signal,
    onProgress: (progress) => onProgress(progress, controller),
  })
  return { calls, completion }
}

test('writeBytes passes only the bytes of a view', async () => {
  const writeBytes = jest.fn(async () => {})
  const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3)

  await createStorage({ fileAccess: { writeBytes } }).writeBytes('a', 0, view)

  expect([...new Uint8Array(writeBytes.mock.calls[0][2])]).toEqual([2, 3])
})

test('a complete copy is closed and then flushed', async () => {
  const { calls, completion } = startCopy({ declaredBytes: 10, blocks: [10] })
  await completion

  expect(calls.slice(-2)).toEqual(['close', 'flush file:///copy'])
})

test('a copy continues past an understated size, with progress capped at 1', async () => {
  const progressValues = []

  await startCopy({
    declaredBytes: 20,
    blocks: [10, 10, 10],
    onProgress: (progress) => progressValues.push(progress),
  }).completion

  expect(progressValues).toEqual([0.5, 1, 1])
})

test('a cancelled copy closes its files after the current block', async () => {
  const { calls, completion } = startCopy({
    declaredBytes: 20,
    blocks: [10, 10],
    onProgress: (progress, controller) => controller.abort(),
  })

  await expect(completion).rejects.toMatchObject({ code: 'cancelled' })
  expect(calls).toEqual(['copyBlock', 'close'])
})

test('a copy onto a full disk closes its files and reports storage_full', async () => {
  const { calls, completion } = startCopy({
    declaredBytes: 20,
    blocks: [new Error('storage_full: ENOSPC')],
  })

  await expect(completion).rejects.toMatchObject({ code: 'storage_full' })
  expect(calls).toEqual(['copyBlock', 'close'])
})

test('getDirectorySize sums the files of nested directories', async () => {
  const file = (size) => ({ size, isDirectory: () => false })
  const directory = (path) => ({ path, size: 64, isDirectory: () => true })
  const entries = {
    '/app data/a': [file(1), directory('/app data/a/b')],
    '/app data/a/b': [file(20), file(300)],
  }
  const storage = createStorage({
    fileSystem: { readDir: async (path) => entries[path] },
  })

  expect(await storage.getDirectorySize(storage.getDataUri('a'))).toBe(321)
})

describe('when react-native-fs rejects', () => {
  const reject = () => Promise.reject(new Error('EUNSPECIFIED'))
  const createRejectingStorage = ({ isPresent }) =>
    createStorage({
      fileSystem: {
        readDir: reject,
        unlink: reject,
        exists: async () => isPresent,
      },
    })

  test('an absent directory has size 0', async () => {
    const storage = createRejectingStorage({ isPresent: false })

    expect(await storage.getDirectorySize('file:///a')).toBe(0)
  })

  test('deleting an absent path resolves', async () => {
    const storage = createRejectingStorage({ isPresent: false })

    await expect(storage.deletePath('file:///a')).resolves.toBeUndefined()
  })

  test('deleting a path that remains rejects', async () => {
    const storage = createRejectingStorage({ isPresent: true })

    await expect(storage.deletePath('file:///a')).rejects.toThrow(
      'EUNSPECIFIED'
    )
  })
})

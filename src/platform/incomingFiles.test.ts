import { setImmediate as waitForPromises } from 'node:timers/promises'
import { createIncomingFiles } from './incomingFiles'

function createQueue(initialUris = []) {
  const queuedUris = [...initialUris]
  let queueListener
  return {
    releaseFile: jest.fn(async () => {}),
    setQueueListener: (listener) => (queueListener = listener),
    takeFiles: async () => queuedUris.splice(0).map((uri) => ({ uri })),
    addUris(...uris) {
      queuedUris.push(...uris)
      queueListener()
    },
  }
}

function recordDeliveries(incomingFiles) {
  const deliveries = []
  incomingFiles.subscribe((files) =>
    deliveries.push(files.map(({ uri }) => uri))
  )
  return deliveries
}

test('files from a cold start are delivered together on subscription', async () => {
  const deliveries = recordDeliveries(
    createIncomingFiles(createQueue(['a', 'b']))
  )
  await waitForPromises()

  expect(deliveries).toEqual([['a', 'b']])
})

test('a file that arrives while the app is loading waits for the subscription', async () => {
  const queue = createQueue()
  const incomingFiles = createIncomingFiles(queue)
  queue.addUris('a')
  await waitForPromises()

  const deliveries = recordDeliveries(incomingFiles)
  await waitForPromises()

  expect(deliveries).toEqual([['a']])
})

test('files from a warm start are delivered once each', async () => {
  const queue = createQueue()
  const deliveries = recordDeliveries(createIncomingFiles(queue))

  queue.addUris('a')
  queue.addUris('b')
  await waitForPromises()

  expect(deliveries).toEqual([['a'], ['b']])
})

test('a file taken as its listener unsubscribes goes to the next listener', async () => {
  const incomingFiles = createIncomingFiles(createQueue(['a']))
  const unsubscribe = incomingFiles.subscribe(() => {})
  unsubscribe()
  await waitForPromises()

  const deliveries = recordDeliveries(incomingFiles)
  await waitForPromises()

  expect(deliveries).toEqual([['a']])
})

test('releasing a file releases its URI', async () => {
  const queue = createQueue(['a'])
  const [file] = await new Promise(createIncomingFiles(queue).subscribe)

  await file.release()

  expect(queue.releaseFile).toHaveBeenCalledWith('a')
})

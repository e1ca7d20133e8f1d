import { rethrowNativeError } from './nativeErrors'

const rejectWith = (message) =>
  Promise.reject(new Error(message)).catch(rethrowNativeError)

test('reads the code and detail of a Swift error', async () => {
  await expect(rejectWith('storage_full: errno 28')).rejects.toMatchObject({
    code: 'storage_full',
    message: 'errno 28',
  })
})

test('skips the class name and stack trace of a Kotlin exception', async () => {
  const message =
    'com.margelo.nitro.stillvoice.audio.CodedException: file_missing: a.pcm\n\tat a.b(C.kt:1)'

  await expect(rejectWith(message)).rejects.toMatchObject({
    code: 'file_missing',
    message: 'a.pcm',
  })
})

test('a code inside the detail does not replace the first code', async () => {
  await expect(
    rejectWith('corrupt_audio: cancelled: take 2.m4a')
  ).rejects.toMatchObject({ code: 'corrupt_audio' })
})

test('a message without a code is an unknown error', async () => {
  const message = 'java.io.IOException: cannot read cancelled: take 2.m4a'

  await expect(rejectWith(message)).rejects.toMatchObject({
    code: 'unknown',
    message,
  })
})

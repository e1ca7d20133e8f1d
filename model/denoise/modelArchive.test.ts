import { writeTemporaryFile } from '../../test/support/signals'
import { readPublishedGraphs } from './modelArchive'

test('an archive with another hash is refused', async () => {
  const path = writeTemporaryFile('model.tar.gz', 'not the archive')
  await expect(readPublishedGraphs(path)).rejects.toThrow(/expected SHA-256/)
})

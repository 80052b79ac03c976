import { downloadMedia, uploadMedia } from '@/services/generated/media'

import { FakePhone } from '../../dev/app/fakes/FakePhone'
import { authorizeAs, createOwner, SERVER_URL } from '../support/accounts'

it('downloads what the generated client uploaded', async () => {
  const owner = await createOwner()
  const phone = new FakePhone(SERVER_URL)
  const file = await phone.adapters.files.createUploadPart(
    phone.addFile('note.txt', 'text/plain', 'Meter 1216'),
  )

  const media = await uploadMedia({ file }, authorizeAs(owner))

  expect(await downloadMedia(media.id, { ...authorizeAs(owner), responseType: 'text' })).toBe('Meter 1216')
})

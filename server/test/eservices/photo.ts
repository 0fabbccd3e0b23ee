import sharp from 'sharp';

export const plainPhoto = () =>
  sharp({
    create: { width: 320, height: 240, channels: 3, background: '#a58b5f' },
  })
    .jpeg()
    .toBuffer();

/** Uploads a photo as that person, and gives its fileUrl. */
export async function uploadPhoto(person) {
  const form = new FormData();
  form.append('file', new Blob([await plainPhoto()]), 'photo.jpg');
  return (await person.post('/files', form)).fileUrl;
}

export const canOpen = async (person, fileUrl) =>
  (await person.try.get(fileUrl.replace('/api', ''))).status === 200;

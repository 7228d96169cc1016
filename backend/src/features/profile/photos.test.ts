import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createJpeg } from '@ekraah/test/images';
import sharp from 'sharp';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

const uploadPhoto = (user, file) => user.uploadFile('/me/photo', file, { method: 'PUT' });

async function createUserWithPhoto() {
  const user = await backend.createUser();
  const file = await createJpeg({ width: 900, height: 600 });
  const { photoUrl } = await requireSuccess(uploadPhoto(user, file));
  return { user, photoUrl };
}

it('serves the photo as a square JPEG', async () => {
  const { photoUrl } = await createUserWithPhoto();

  const response = await backend.anonymous.get(photoUrl);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect(await sharp(response.body).metadata()).toMatchObject({ width: 512, height: 512 });
});

it('deletes the previous photo when it is replaced', async () => {
  const { user, photoUrl } = await createUserWithPhoto();

  await uploadPhoto(user, await createJpeg());

  expect((await backend.anonymous.get(photoUrl)).status).toBe(404);
});

it('removes the photo', async () => {
  const { user, photoUrl } = await createUserWithPhoto();

  const response = await user.delete('/me/photo');

  expect(response.body.photoUrl).toBeNull();
  expect((await backend.anonymous.get(photoUrl)).status).toBe(404);
});

it('keeps the photo when its replacement is not an image', async () => {
  const { user, photoUrl } = await createUserWithPhoto();

  const response = await uploadPhoto(user, Buffer.from('not an image'));

  expect(response.status).toBe(422);
  expect((await user.get('/me')).body.photoUrl).toBe(photoUrl);
});

it('refuses a file over 10 MB', async () => {
  const response = await uploadPhoto(await backend.createUser(), Buffer.alloc(11 * 1024 * 1024));

  expect(response.status).toBe(413);
});

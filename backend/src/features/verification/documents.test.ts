import { DAY_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { submitDocument, submitIdentity, uploadDocumentImage } from '@ekraah/test/verification';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readImageForReview, refreshVerification } from '.';
import { runTransaction } from '../../lib/context';

const backend = await startTestBackend();

const getUserRow = ({ id }) => backend.db.user.findUnique({ where: { id } });

describe('document images', () => {
  it('serves an image to its owner without caching', async () => {
    const owner = await backend.createUser();

    const response = await owner.get(`/document-images/${await uploadDocumentImage(owner)}`);

    expect((await sharp(response.body).metadata()).format).toBe('jpeg');
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it('refuses another user', async () => {
    const [owner, stranger] = await Promise.all([backend.createUser(), backend.createUser()]);

    const response = await stranger.get(`/document-images/${await uploadDocumentImage(owner)}`);

    expect(response.status).toBe(403);
  });

  it('encrypts an image at rest', async () => {
    const owner = await backend.createUser();
    const id = await uploadDocumentImage(owner);
    const jpeg = (await owner.get(`/document-images/${id}`)).body;

    const { encryptedJpeg } = await backend.db.documentImage.findUnique({ where: { id } });

    expect(Buffer.from(encryptedJpeg).includes(jpeg.subarray(0, 16))).toBe(false);
  });

  it('gives a reviewer a submitted image', async () => {
    const { imageIds } = await submitDocument(await backend.createUser(), 'selfie');
    const reviewer = await getUserRow(await backend.createReviewer());

    const { jpeg } = await readImageForReview(backend.context, reviewer, imageIds[0]);

    expect((await sharp(jpeg).metadata()).format).toBe('jpeg');
  });

  it('hides an unsubmitted image from a reviewer', async () => {
    const imageId = await uploadDocumentImage(await backend.createUser());
    const reviewer = await getUserRow(await backend.createReviewer());

    await expect(readImageForReview(backend.context, reviewer, imageId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('deletes only unsubmitted images after a day', async () => {
    const owner = await backend.createUser();
    const { imageIds } = await submitDocument(owner, 'selfie');
    await uploadDocumentImage(owner);

    await backend.advanceClock(DAY_MS);

    const images = await backend.db.documentImage.findMany({ where: { userId: owner.id } });
    expect(images.map((image) => image.id)).toEqual(imageIds);
  });

  it('keeps at most 10 unsubmitted images for a user', async () => {
    const owner = await backend.createUser();

    await Promise.all(Array.from({ length: 12 }, () => uploadDocumentImage(owner)));

    expect(await backend.db.documentImage.count({ where: { userId: owner.id } })).toBe(10);
  });
});

describe('POST /me/documents', () => {
  it('makes the identity pending once the ID and the selfie are submitted', async () => {
    const user = await backend.createUser();

    await submitIdentity(user);

    expect((await user.get('/me')).body.verification).toBe('pending');
  });

  it('requires both sides of an ID', async () => {
    const user = await backend.createUser();

    const response = await user.post('/me/documents', {
      type: 'id',
      imageIds: [await uploadDocumentImage(user)],
    });

    expect(response.body.error.fields).toEqual({ imageIds: 'wrong_image_count' });
  });

  it("refuses another user's image", async () => {
    const [user, other] = await Promise.all([backend.createUser(), backend.createUser()]);

    const response = await user.post('/me/documents', {
      type: 'selfie',
      imageIds: [await uploadDocumentImage(other)],
    });

    expect(response.body.error.fields).toEqual({ imageIds: 'unknown_image' });
  });

  it('refuses an image that another document uses', async () => {
    const user = await backend.createUser();
    const { imageIds } = await submitDocument(user, 'selfie');

    const response = await user.post('/me/documents', { type: 'licence', imageIds });

    expect(response.body.error.fields).toEqual({ imageIds: 'unknown_image' });
  });

  it("refuses a registration for another user's vehicle", async () => {
    const [user, driver] = await Promise.all([backend.createUser(), backend.createDriver()]);
    const imageIds = [await uploadDocumentImage(user)];

    const response = await user.post('/me/documents', {
      type: 'rc',
      vehicleId: driver.vehicleId,
      imageIds,
    });

    expect(response.status).toBe(404);
  });

  it('replaces one side and deletes its previous image', async () => {
    const user = await backend.createUser();
    const [previousFront, back] = (await submitDocument(user, 'id')).imageIds;
    const imageIds = [await uploadDocumentImage(user), back];

    await user.post('/me/documents', { type: 'id', imageIds });

    expect((await user.get('/me/documents')).body.items).toMatchObject([{ imageIds }]);
    expect((await user.get(`/document-images/${previousFront}`)).status).toBe(404);
  });

  it('refuses to replace an approved document', async () => {
    const user = await backend.createUser({ verified: 'identity' });

    const response = await user.post('/me/documents', {
      type: 'selfie',
      imageIds: [await uploadDocumentImage(user)],
    });

    expect(response.body.error.code).toBe('document_already_approved');
  });
});

it.each(['none', 'identity', 'driver'])(
  'gives a dev user verified as %s the documents that derive that state',
  async (verified) => {
    const createdRow = await getUserRow(await backend.createUser({ verified }));

    const derivedRow = await runTransaction(backend.context, (transaction) =>
      refreshVerification(transaction, createdRow.id),
    );

    expect(derivedRow).toEqual(createdRow);
  },
);

import { randomUUID } from 'node:crypto';
import { reviewEndpoints } from '@ekraah/core/api/review';
import { startTestBackend } from '@ekraah/test/backend';
import { submitIdentity } from '@ekraah/test/verification';
import { expect, it } from 'vitest';
import { reviewRoutes } from './routes';

const backend = await startTestBackend();

const restrictedEndpoints = reviewRoutes
  .map(({ endpoint }) => endpoint)
  .filter((endpoint) => endpoint !== reviewEndpoints.getSignInSettings);

it.each(restrictedEndpoints)(
  'refuses $method $path to a non-reviewer',
  async ({ method, path }) => {
    const user = await backend.createUser();

    const { status } = await user.sendRequest(method, path.replace(/:\w+/, randomUUID()));

    expect(status).toBe(403);
  },
);

it("refuses a reviewer's own verification", async () => {
  const reviewer = await backend.createReviewer();
  const { selfie } = await submitIdentity(reviewer);

  const responses = await Promise.all([
    reviewer.get(`/review/verifications/${reviewer.id}`),
    reviewer.get(`/review/document-images/${selfie.imageIds[0]}`),
    reviewer.post(`/review/documents/${selfie.id}/decision`, { revision: 1, status: 'approved' }),
  ]);

  expect(responses.map(({ body }) => body.error.code)).toEqual(Array(3).fill('self_review'));
});

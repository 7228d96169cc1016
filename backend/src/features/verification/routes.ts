import { verificationEndpoints } from '@ekraah/core/api/verification';
import { defineRoute } from '../../lib/feature';
import { toOffsetPage } from '../../lib/pagination';
import { readOwnImage, uploadImage } from './document-images';
import { listDocuments } from './documents';
import { submitDocument } from './submit-document';

export const verificationRoutes = [
  defineRoute(verificationEndpoints.listDocuments, async (context, { user, query }) =>
    toOffsetPage(await listDocuments(context, user.id), query),
  ),
  defineRoute(verificationEndpoints.submitDocument, (context, { user, body }) =>
    submitDocument(context, user.id, body),
  ),
  defineRoute(verificationEndpoints.uploadImage, (context, { user, file }) =>
    uploadImage(context, user, file),
  ),
  defineRoute(verificationEndpoints.getImage, (context, { user, params }) =>
    readOwnImage(context, user.id, params.id),
  ),
];

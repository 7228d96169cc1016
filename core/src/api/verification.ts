import { GENDERS, vehicleSchema } from '../entities';
import { LANGUAGES } from '../i18n';
import {
  array,
  createEnumSchema,
  createOptionalTextSchema,
  createPageSchema,
  idSchema,
  number,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  uniqueItemsTest,
  type InferType,
} from '../schema';
import { DOCUMENT_TYPES, verificationDocumentSchema } from '../verification';
import { defineEndpoint } from './endpoint';

export const MAX_REASON_LENGTH = 300;

const documentSubmissionSchema = object({
  type: createEnumSchema(DOCUMENT_TYPES).required(),
  /** Required for `rc`, and ignored for other types. */
  vehicleId: idSchema,
  imageIds: array(idSchema.required()).test(uniqueItemsTest).required(),
});
export type DocumentSubmission = InferType<typeof documentSubmissionSchema>;

export const verificationQueueItemSchema = object({
  userId: idSchema.required(),
  name: string().defined(),
  queuedAt: timestampSchema.required(),
  pendingTypes: array(createEnumSchema(DOCUMENT_TYPES).required()).required(),
});
export type VerificationQueueItem = InferType<typeof verificationQueueItemSchema>;

/** A user's documents, with the details that a reviewer compares them with. */
export const verificationCaseSchema = object({
  userId: idSchema.required(),
  name: string().defined(),
  gender: createEnumSchema(GENDERS).nullable().defined(),
  /** The language in which to give a rejection's reason. */
  language: createEnumSchema(LANGUAGES).required(),
  photoUrl: string().nullable().defined(),
  queuedAt: timestampSchema.nullable().defined(),
  documents: array(verificationDocumentSchema).required(),
  vehicles: array(vehicleSchema).required(),
});
export type VerificationCase = InferType<typeof verificationCaseSchema>;

export const documentDecisionSchema = object({
  /** The revision that the reviewer looked at. */
  revision: number().integer().required(),
  status: createEnumSchema(['approved', 'rejected']).required(),
  /** Required for a rejection. */
  reason: createOptionalTextSchema(MAX_REASON_LENGTH),
});
export type DocumentDecision = InferType<typeof documentDecisionSchema>;

export const verificationEndpoints = {
  listDocuments: defineEndpoint({
    method: 'GET',
    path: '/me/documents',
    summary: "List the user's verification documents with their review state.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(verificationDocumentSchema),
  }),
  submitDocument: defineEndpoint({
    method: 'POST',
    path: '/me/documents',
    summary: 'Send uploaded images for review, replacing a pending or rejected document.',
    access: 'signedIn',
    body: documentSubmissionSchema,
    response: verificationDocumentSchema,
  }),
  uploadImage: defineEndpoint({
    method: 'POST',
    path: '/document-images',
    summary: 'Upload one side of a document.',
    access: 'signedIn',
    rateLimit: 'strict',
    acceptsFile: true,
    status: 201,
    response: object({ id: idSchema.required() }),
  }),
  getImage: defineEndpoint({
    method: 'GET',
    path: '/document-images/:id',
    summary: "Get one of the user's own document images.",
    access: 'owner',
    file: { contentType: 'image/jpeg', cacheControl: 'no-store' },
  }),
};

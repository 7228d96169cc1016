import {
  array,
  createEnumSchema,
  idSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';

/** `rc` is a vehicle's registration certificate. */
export const DOCUMENT_TYPES = ['id', 'selfie', 'licence', 'rc'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type DocumentSide = 'front' | 'back';

/** A document has one image for each side, in this order. */
export const DOCUMENT_SIDES: Record<DocumentType, DocumentSide[]> = {
  id: ['front', 'back'],
  selfie: ['front'],
  licence: ['front'],
  rc: ['front'],
};

export const verificationDocumentSchema = object({
  id: idSchema.required(),
  type: createEnumSchema(DOCUMENT_TYPES).required(),
  vehicleId: idSchema.nullable().defined(),
  status: createEnumSchema(['pending', 'approved', 'rejected']).required(),
  /** The reviewer's reason, while the document is rejected. */
  reason: string().nullable().defined(),
  /** Increases when the images change, or the details that a reviewer compares them with. */
  revision: number().integer().required(),
  imageIds: array(idSchema.required()).required(),
  submittedAt: timestampSchema.required(),
  decidedAt: timestampSchema.nullable().defined(),
});
export type VerificationDocument = InferType<typeof verificationDocumentSchema>;

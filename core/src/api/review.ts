import { SOS_STATUSES } from '../safety';
import {
  createEnumSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  number,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { DOCUMENT_TYPES, verificationDocumentSchema } from '../verification';
import { defineEndpoint } from './endpoint';
import { sosIncidentSchema } from './safety';
import {
  documentDecisionSchema,
  verificationCaseSchema,
  verificationQueueItemSchema,
} from './verification';

export const MAX_NOTE_LENGTH = 1000;

/** Only reviewers see a note. */
export const noteRequestSchema = object({ note: createTextSchema(MAX_NOTE_LENGTH).required() });

export const userReferenceSchema = object({
  id: idSchema.required(),
  /** The full name. Empty after the account is purged. */
  name: string().defined(),
});

export const userContactSchema = userReferenceSchema.shape({
  phone: string().nullable().defined(),
});

const AUDIT_ACTIONS = [
  'document_viewed',
  'document_approved',
  'document_rejected',
  'user_suspended',
  'user_reinstated',
  'booking_refunded',
  'ride_completed',
  'ride_cancelled',
  'case_dismissed',
  'sos_taken',
  'sos_closed',
] as const;

const auditEntrySchema = object({
  id: idSchema.required(),
  at: timestampSchema.required(),
  action: createEnumSchema(AUDIT_ACTIONS).required(),
  reviewer: userReferenceSchema,
  user: userReferenceSchema,
  documentId: idSchema.nullable().defined(),
  documentType: createEnumSchema(DOCUMENT_TYPES).nullable().defined(),
  /** The side of the document that was viewed: 0 is the front. */
  sideIndex: number().integer().nullable().defined(),
  caseId: idSchema.nullable().defined(),
  incidentId: idSchema.nullable().defined(),
});
export type AuditEntry = InferType<typeof auditEntrySchema>;

const auditQuerySchema = pageQuerySchema.shape({
  /** Only the entries that concern this user. */
  userId: idSchema,
  /** `decisions` leaves out document views. Defaults to `all`. */
  scope: createEnumSchema(['all', 'decisions']),
});
export type AuditQuery = InferType<typeof auditQuerySchema>;

export const reviewEndpoints = {
  getSignInSettings: defineEndpoint({
    method: 'GET',
    path: '/review/sign-in-settings',
    summary: 'Get the OAuth client with which the console signs in.',
    access: 'public',
    response: object({ googleClientId: string().required() }),
  }),
  listVerifications: defineEndpoint({
    method: 'GET',
    path: '/review/verifications',
    summary: 'List the users who have documents waiting, oldest first.',
    access: 'reviewer',
    query: pageQuerySchema,
    response: createPageSchema(verificationQueueItemSchema),
  }),
  getVerification: defineEndpoint({
    method: 'GET',
    path: '/review/verifications/:userId',
    summary: "Get a user's documents, and the details to compare them with.",
    access: 'reviewer',
    response: verificationCaseSchema,
  }),
  getDocumentImage: defineEndpoint({
    method: 'GET',
    path: '/review/document-images/:id',
    summary: 'Get one side of a submitted document. Each view is recorded in the audit log.',
    access: 'reviewer',
    file: { contentType: 'image/jpeg', cacheControl: 'no-store' },
  }),
  decideDocument: defineEndpoint({
    method: 'POST',
    path: '/review/documents/:id/decision',
    summary: 'Approve a pending document, or reject it with a reason.',
    access: 'reviewer',
    body: documentDecisionSchema,
    response: verificationDocumentSchema,
  }),
  listIncidents: defineEndpoint({
    method: 'GET',
    path: '/review/incidents',
    summary: 'List open SOS incidents oldest first, or handled ones newest first.',
    access: 'reviewer',
    query: pageQuerySchema.shape({ status: createEnumSchema(SOS_STATUSES) }),
    response: createPageSchema(sosIncidentSchema),
  }),
  getIncident: defineEndpoint({
    method: 'GET',
    path: '/review/incidents/:id',
    summary: 'Get an SOS incident with its latest positions, the car and its occupants.',
    access: 'reviewer',
    response: sosIncidentSchema,
  }),
  takeIncident: defineEndpoint({
    method: 'POST',
    path: '/review/incidents/:id/take',
    summary: 'Take an open SOS incident, which stops its escalation.',
    access: 'reviewer',
    response: sosIncidentSchema,
  }),
  closeIncident: defineEndpoint({
    method: 'POST',
    path: '/review/incidents/:id/close',
    summary: 'Close an SOS incident with a note.',
    access: 'reviewer',
    body: noteRequestSchema,
    response: sosIncidentSchema,
  }),
  listAuditEntries: defineEndpoint({
    method: 'GET',
    path: '/review/audit-log',
    summary: "List reviewers' decisions and document views, newest first.",
    access: 'reviewer',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};

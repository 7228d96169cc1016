import { reviewEndpoints } from '@ekraah/core/api/review';
import { reviewCaseEndpoints } from '@ekraah/core/api/review-cases';
import { reviewUserEndpoints } from '@ekraah/core/api/review-users';
import { runTransaction } from '../../lib/context';
import { defineRoute } from '../../lib/feature';
import { getSosIncident, listSosIncidents } from '../safety';
import { listVerificationQueue } from '../verification';
import { listAuditEntries } from './audit-log';
import { getCase } from './cases/case-detail';
import { listCases } from './cases/case-queue';
import { decideCase } from './cases/decide-case';
import { getVerification, reviewDocument, viewDocumentImage } from './documents';
import { closeIncident, takeIncident } from './incidents';
import { reinstateUser, suspendUser } from './suspension';
import { getUserRecord, searchUsers } from './user-lookup';

export const reviewRoutes = [
  defineRoute(reviewEndpoints.getSignInSettings, ({ config }) => ({
    googleClientId: config.googleWebClientId,
  })),

  defineRoute(reviewEndpoints.listVerifications, (context, { user, query }) =>
    listVerificationQueue(context, user, query),
  ),
  defineRoute(reviewEndpoints.getVerification, (context, { user, params }) =>
    getVerification(context, user, params.userId),
  ),
  defineRoute(reviewEndpoints.getDocumentImage, (context, { user, params }) =>
    viewDocumentImage(context, user, params.id),
  ),
  defineRoute(reviewEndpoints.decideDocument, (context, { user, params, body }) =>
    reviewDocument(context, user, params.id, body),
  ),

  defineRoute(reviewEndpoints.listIncidents, (context, { user, query }) =>
    listSosIncidents(context, user, { ...query, status: query.status ?? 'open' }),
  ),
  defineRoute(reviewEndpoints.getIncident, (context, { user, params }) =>
    getSosIncident(context, user, params.id),
  ),
  defineRoute(reviewEndpoints.takeIncident, (context, { user, params }) =>
    takeIncident(context, user, params.id),
  ),
  defineRoute(reviewEndpoints.closeIncident, (context, { user, params, body }) =>
    closeIncident(context, user, params.id, body.note),
  ),

  defineRoute(reviewCaseEndpoints.listCases, (context, { user, query }) =>
    listCases(context, user, query),
  ),
  defineRoute(reviewCaseEndpoints.getCase, (context, { user, params }) =>
    getCase(context, user, params.id),
  ),
  defineRoute(reviewCaseEndpoints.decideCase, (context, { user, params, body }) =>
    decideCase(context, user, params.id, body),
  ),

  defineRoute(reviewUserEndpoints.searchUsers, (context, { user, query }) =>
    searchUsers(context, user, query),
  ),
  defineRoute(reviewUserEndpoints.getUser, (context, { user, params }) =>
    getUserRecord(context, user, params.id),
  ),
  defineRoute(reviewUserEndpoints.suspendUser, (context, { user, params, body }) =>
    runTransaction(context, (transaction) => suspendUser(transaction, user, params.id, body)),
  ),
  defineRoute(reviewUserEndpoints.reinstateUser, (context, { user, params }) =>
    runTransaction(context, (transaction) => reinstateUser(transaction, user, params.id)),
  ),

  defineRoute(reviewEndpoints.listAuditEntries, (context, { user, query }) =>
    listAuditEntries(context, user, query),
  ),
];

import type { Endpoint } from '@ekraah/core/api/endpoint';
import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '../lib/errors';

export const MAX_JSON_BYTES = 64 * 1024;
const MAX_FILE_BYTES = 10 * 1024 * 1024;

const parseJsonBody = express.json({ limit: MAX_JSON_BYTES });
const parseMultipart = multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } }).single(
  'file',
);

const parseFileBody: RequestHandler = (request, response, next) => {
  void parseMultipart(request, response, (error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError('too_large', `file exceeds the limit of ${MAX_FILE_BYTES} bytes`));
    } else if (error || !request.file) {
      next(createFieldError('file', 'required', 'must be the only part of a multipart body'));
    } else {
      next();
    }
  });
};

export function getBodyParser(endpoint: Endpoint): RequestHandler {
  return endpoint.acceptsFile ? parseFileBody : parseJsonBody;
}

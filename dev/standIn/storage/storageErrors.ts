import { HttpError } from '../httpError';

const STORAGE_ERRORS = {
  NoSuchKey: { statusCode: '404', error: 'not_found', message: 'Object not found' },
  NoSuchBucket: { statusCode: '404', error: 'Bucket not found', message: 'Bucket not found' },
  AccessDenied: { statusCode: '403', error: 'Unauthorized', message: 'signature verification failed' },
  InvalidRequest: { statusCode: '400', error: 'Error', message: 'invalid request' },
  InvalidRange: { statusCode: '416', error: 'invalid_range', message: 'invalid range provided' },
};

/** Storage reports most errors as HTTP 400, with the real status in the body. */
export function createStorageError(code: keyof typeof STORAGE_ERRORS, message?: string): HttpError {
  const body = STORAGE_ERRORS[code];
  return new HttpError(code === 'InvalidRange' ? 416 : 400, {
    ...body,
    message: message ?? body.message,
    code,
  });
}

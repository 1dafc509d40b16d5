import type { Request } from 'express';
import { getLegacyKey, getSecretKey } from '../apiKeys';
import { HttpError } from '../httpError';
import type { Project } from '../projects';
import { createStorageError } from './storageErrors';

/** The gateway checks a secret key in `apikey`. Storage itself accepts only a JWT in `Authorization`. */
export function checkServiceKey(request: Request, project: Project): void {
  const apiKey = request.get('apikey');
  const bearerToken = request.get('Authorization')?.replace(/^Bearer /, '');
  if (apiKey?.startsWith('sb_')) {
    if (apiKey !== getSecretKey(project)) {
      throw new HttpError(401, { message: 'Unregistered API key' });
    }
    return;
  }
  if (bearerToken === undefined) {
    throw createStorageError('InvalidRequest', "headers must have required property 'authorization'");
  }
  if (bearerToken !== getLegacyKey(project, 'service_role')) {
    throw createStorageError('AccessDenied', bearerToken.includes('.') ? undefined : 'Invalid Compact JWS');
  }
}

import { SECOND_MS } from '../utils/duration';
import { getFailure, type PlatformFailure, type UnavailableState } from './errors';

/** The names that the Supabase dashboard gives to token permissions. */
const PERMISSION_LABELS = new Map([
  ['projects_read', 'Projects: Read'],
  ['project_admin_read', 'Project Settings: Read'],
  ['project_admin_write', 'Project Settings: Read-write'],
  ['api_gateway_keys_read', 'API Keys: Read'],
  ['api_gateway_keys_secret_read', 'API Key Secrets: Read'],
  ['database_read', 'Database: Read'],
  ['database_write', 'Database: Read-write'],
  ['analytics_usage_read', 'Usage Analytics: Read'],
  ['snippets_read', 'SQL Snippets: Read'],
]);

const UNAVAILABLE_MESSAGES: Record<UnavailableState, string> = {
  paused: 'This project is paused.',
  starting: 'This project is starting up.',
  removed: 'This project no longer exists on Supabase.',
};

function describeMissingPermissions(permissions: string[]): string {
  if (permissions.length === 0) {
    return 'Your Supabase account is not allowed to do this in this project.';
  }
  const labels = permissions.map(permission => `“${PERMISSION_LABELS.get(permission) ?? permission}”`);
  return `This token needs the ${labels.join(' and ')} permission${labels.length > 1 ? 's' : ''}.`;
}

function describeFailure(failure: PlatformFailure): string {
  switch (failure.kind) {
    case 'offline':
      return 'You are offline.';
    case 'cancelled':
      return 'Cancelled.';
    case 'timeout':
      return 'Timed out';
    case 'unreachable':
      return 'Supabase could not be reached.';
    case 'keystore':
      return 'The secure storage on this phone could not be read. Unlock the phone and try again.';
    case 'unauthorized':
      return 'Token rejected — update it';
    case 'serviceKeyMissing':
      return 'This project has no secret API key. Create one in Supabase, under Project Settings, API Keys.';
    case 'serviceKeyRejected':
      return 'Supabase rejected this project’s API key. Create a new secret key under Project Settings, API Keys.';
    case 'forbidden':
      return describeMissingPermissions(failure.missingPermissions);
    case 'rateLimited': {
      const waitSeconds = Math.max(1, Math.ceil((failure.retryAt - Date.now()) / SECOND_MS));
      return `Supabase is limiting requests. Try again in ${waitSeconds} s.`;
    }
    case 'projectUnavailable':
      return UNAVAILABLE_MESSAGES[failure.state];
    case 'notFound':
      return 'Supabase could not find it.';
    case 'sql':
      return failure.sqlError.message;
    case 'refused':
      return failure.message ?? `Supabase refused the request (error ${failure.status}).`;
    case 'server':
      return `Supabase had a problem (error ${failure.status}). Try again in a moment.`;
    case 'invalidResponse':
      return 'Supabase sent an answer that Rowlight could not read.';
  }
}

/** Returns user text for any error. The message of an unknown error is withheld, since it may hold a secret. */
export function describeError(error: unknown): string {
  const failure = getFailure(error);
  return failure ? describeFailure(failure) : 'Something went wrong. Try again.';
}

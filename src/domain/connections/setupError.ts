import { describeError } from '../../networking/describeError';
import { getFailure } from '../../networking/errors';

type SetupFailureReason = 'duplicateProject' | 'secretNotStored';

/** A failure of adding a connection or replacing its token that the platform did not cause. */
export class SetupError extends Error {
  readonly reason: SetupFailureReason;

  constructor(reason: SetupFailureReason) {
    super(`Connection setup failed: reason=${reason}`);
    this.name = 'SetupError';
    this.reason = reason;
  }
}

export interface SetupErrorText {
  title: string;
  message?: string;
}

const TEXT_BY_REASON: Record<SetupFailureReason, SetupErrorText> = {
  duplicateProject: {
    title: 'This project is already added',
    message: 'Choose it from your list of projects.',
  },
  secretNotStored: {
    title: 'The token could not be saved',
    message: 'This phone’s secure storage refused it. Nothing was changed, so you can try again.',
  },
};

export function describeSetupError(error: unknown): SetupErrorText {
  if (error instanceof SetupError) {
    return TEXT_BY_REASON[error.reason];
  }
  switch (getFailure(error)?.kind) {
    case 'unauthorized':
      return { title: 'Token rejected', message: 'It may be incomplete, expired or revoked.' };
    case 'notFound':
      return {
        title: 'Project not found',
        message: 'Check that the project and the token belong to the same account.',
      };
    case 'timeout':
      return { title: 'Timed out', message: 'Supabase did not answer. Try again.' };
    case 'offline':
      return { title: 'You are offline', message: 'Connect to the internet and try again.' };
    default:
      return { title: describeError(error) };
  }
}

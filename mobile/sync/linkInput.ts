import type { LinkOutcome } from '@/stores/appState';

import { hasErrorCode } from './apiError';

const MAXIMUM_EMAIL_LENGTH = 254;

/** Returns the address trimmed and in lower case, or null if it cannot be one. */
export function parseEmail(input: string): string | null {
  const email = input.trim().toLowerCase();
  return email.length <= MAXIMUM_EMAIL_LENGTH && /^[^\s@]+@[^\s@]+$/.test(email) ? email : null;
}

/** Returns the six digits without spaces and hyphens, or null. */
export function parseCode(input: string): string | null {
  const code = input.replace(/[\s-]/g, '');
  return /^\d{6}$/.test(code) ? code : null;
}

export function getLinkFailure(error: unknown): LinkOutcome {
  if (hasErrorCode(error, 'invalid_request') && error.field?.endsWith('email')) {
    return 'invalidEmail';
  }
  if (hasErrorCode(error, 'invalid_code')) {
    return 'invalidCode';
  }
  return hasErrorCode(error, 'rate_limited') ? 'rateLimited' : 'unreachable';
}

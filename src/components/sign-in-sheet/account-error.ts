import { i18n } from '../../locales/i18n';
import { getApiErrorCode } from '../../services/api/api-error';

const EXPLAINED_CODES = [
  'invalid_request',
  'invalid_code',
  'code_expired',
  'rate_limited',
  'mail_unavailable',
  'invalid_session',
  'unreachable',
] as const;

/** Returns the user's text for a rejection of an account action. */
export function describeAccountError(error: unknown): string {
  const code = EXPLAINED_CODES.find((each) => each === getApiErrorCode(error));
  return i18n.t(`account:errors.${code ?? 'unknown'}`);
}

import { formatLocalDate, MINUTE_MS } from '../core/local-date';
import { useNow } from './use-now';

/** Every time zone's offset, and so its midnight, is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Returns the local date as "YYYY-MM-DD". It changes at midnight while the screen is open. */
export function useToday(): string {
  return formatLocalDate(useNow(OFFSET_STEP_MS));
}

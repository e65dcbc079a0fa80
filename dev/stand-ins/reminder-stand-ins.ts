import type { ReminderServices } from '../../src/services/reminder-services';

export function createReminderStandIns(
  _isBrowser: boolean,
  _apiUrl: string,
): Partial<ReminderServices> {
  return {};
}

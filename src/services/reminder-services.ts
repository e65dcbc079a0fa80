export interface ReminderServices {}

export function createReminderServices(): ReminderServices {
  return {};
}

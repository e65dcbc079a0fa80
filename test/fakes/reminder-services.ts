export function createFakeReminderServices() {
  return {};
}

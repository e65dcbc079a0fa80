export function createFakeChatServices() {
  return {};
}

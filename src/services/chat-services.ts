export interface ChatServices {}

export function createChatServices(): ChatServices {
  return {};
}

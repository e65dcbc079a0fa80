import { Linking } from 'react-native';

import { streamChatReply, type StreamChatReply } from './api/chat-stream';

export interface ChatServices {
  streamChatReply: StreamChatReply;
  /** Opens `url` in the phone's browser. Rejects when there is none. */
  openWebPage(url: string): Promise<void>;
}

export function createChatServices(): ChatServices {
  return { streamChatReply, openWebPage: (url) => Linking.openURL(url) };
}

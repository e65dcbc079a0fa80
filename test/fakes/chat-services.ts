import { ApiError } from '../../src/services/api/api-error';

export function createFakeChatServices() {
  /** One entry per request. A test answers it with `onText`, then `finish` or `fail`. */
  const chatRequests = [];
  return {
    chatRequests,
    streamChatReply: (request) =>
      new Promise((resolve, reject) => {
        const fail = (code) => reject(new ApiError(code, null, `Scripted failure ${code}.`));
        const finish = ({ isCrisis = false } = {}) => resolve({ isCrisis });
        request.signal.addEventListener('abort', () => fail('stopped'));
        chatRequests.push({ ...request, fail, finish });
      }),
    openWebPage: jest.fn(async () => {}),
  };
}

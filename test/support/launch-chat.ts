import { launchApplication } from './launch-application';
import { flushPromises } from './wait-until';

/** Opens the application, with functions that play the server's part of an exchange. */
export async function launchChat(launch = launchApplication) {
  const application = await launch();
  const { services, stores } = application;
  const requests = services.chatRequests;

  /** Sends `text` and resolves to its open request. */
  async function openRequest(text) {
    void stores.chatReply.send(text);
    await flushPromises();
    return requests.at(-1);
  }

  async function completeExchange(text, replyText = 'A reply', result = {}) {
    const request = await openRequest(text);
    request.onText(replyText);
    request.finish(result);
    await flushPromises();
  }

  async function failExchange(text, errorCode = 'unreachable') {
    (await openRequest(text)).fail(errorCode);
    await flushPromises();
  }

  return { ...application, ...stores, requests, openRequest, completeExchange, failExchange };
}

/** Returns the open conversation as "status: text" lines. */
export function describeMessages({ chatHistory }) {
  return chatHistory.getState().messages.map(({ status, text }) => `${status}: ${text}`);
}

import { EMAIL, SIGN_IN_CODE, createSignInRoutes } from './premium';
import { launchApplication } from './launch-application';
import { waitUntil } from './wait-until';

/** Every row of the fixture holds this text, where it has a text column. */
export const PRIVATE_TEXT = 'lighthouse';
export const DELETE_TOKEN_ROUTE = 'DELETE /push/token';
export const SIGN_OUT_ROUTE = 'POST /auth/signout';

const TIME = '2027-01-10T22:00:00.000Z';

/** A new table needs a row here; a test checks that none is left empty. */
const FIXTURE_SQL = `
  INSERT INTO alarms (id, time, days, sound_id, label, enabled)
    VALUES ('alarm', '07:00', '[1,5]', 'morning_birds', '${PRIVATE_TEXT}', 1);
  INSERT INTO chat_conversations VALUES ('conversation', '${PRIVATE_TEXT}', '${TIME}', '${TIME}');
  INSERT INTO chat_messages (id, conversation_id, role, text, status, is_crisis, created_at)
    VALUES ('message', 'conversation', 'user', '${PRIVATE_TEXT}', 'sent', 0, '${TIME}');
  INSERT INTO favorites VALUES ('favorite', 'sound', 'rain', '${TIME}');
  INSERT INTO mixes
    VALUES ('mix', '${PRIVATE_TEXT}', '[{"soundId":"rain","volume":70}]', '${TIME}', '${TIME}');
  INSERT INTO notes VALUES ('note', 'Night', '${TIME}', '${PRIVATE_TEXT}', 'night ${PRIVATE_TEXT}');
  INSERT INTO preferences VALUES ('chatDraft', '"${PRIVATE_TEXT}"');
  INSERT INTO tasks VALUES ('task', '${PRIVATE_TEXT}', '2027-01-15', 1, 0);
  INSERT INTO water_log VALUES ('2027-01-10', 3);
`;

/** Launches a signed-in install with a row in every table and a registered push token. */
export async function launchWithUserData(options) {
  const launch = await launchApplication({
    ...options,
    routes: {
      ...createSignInRoutes(),
      'PUT /push/token': () => ({ status: 204 }),
      [DELETE_TOKEN_ROUTE]: () => ({ status: 204 }),
      [SIGN_OUT_ROUTE]: () => ({ status: 204 }),
    },
  });
  launch.services.sqlConnection.sqlite.exec(FIXTURE_SQL);
  launch.services.notifications.permission.status = 'granted';
  const application = await launch.relaunch();
  await application.stores.account.signIn(EMAIL, SIGN_IN_CODE);
  await application.stores.quote.updateSettings({ enabled: true });
  await waitUntil(() => expect(listRequests(launch.apiServer, 'PUT /push/token')).toHaveLength(1));
  await application.stores.pushRegistration.sync();
  return { ...launch, ...application };
}

export function listRequests(apiServer, route) {
  return apiServer.requests.filter((request) => request.route === route);
}

/** Returns the row count of every table in the schema, by its name. */
export function countRows({ sqlConnection: { sqlite } }) {
  const tables = sqlite.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").all();
  return Object.fromEntries(
    tables.map(({ name }) => [name, sqlite.prepare(`SELECT * FROM ${name}`).all().length]),
  );
}

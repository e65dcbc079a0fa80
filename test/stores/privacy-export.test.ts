import { EMAIL } from '../support/premium';
import { countRows, launchWithUserData, PRIVATE_TEXT } from '../support/user-data';

async function exportContent({ stores, services }) {
  await stores.privacy.exportData();
  return JSON.parse(services.exportFiles.file.json);
}

test('the fixture has a row in every table', async () => {
  const { services } = await launchWithUserData();

  expect(Object.entries(countRows(services)).filter(([, rowCount]) => rowCount === 0)).toEqual([]);
});

test('every table is in the export', async () => {
  const application = await launchWithUserData();
  const tableKeys = Object.keys(countRows(application.services)).map((name) =>
    name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
  );

  const content = await exportContent(application);

  expect(tableKeys.filter((key) => Object.keys(content[key] ?? {}).length === 0)).toEqual([]);
});

test('format version 1 has these fields', async () => {
  const time = '2027-01-10T22:00:00.000Z';
  const times = { createdAt: time, updatedAt: time };

  expect(await exportContent(await launchWithUserData())).toEqual({
    app: 'Lowtide',
    formatVersion: 1,
    exportedAt: expect.any(String),
    account: { email: EMAIL, plan: expect.any(String), expiresAt: null },
    preferences: { chatDraft: PRIVATE_TEXT, quoteSettings: { enabled: true, time: '08:00' } },
    alarms: [
      {
        id: 'alarm',
        time: '07:00',
        days: [1, 5],
        soundId: 'morning_birds',
        label: PRIVATE_TEXT,
        enabled: true,
        oneTimeDate: null,
        snoozedUntilMs: null,
      },
    ],
    chatConversations: [{ id: 'conversation', title: PRIVATE_TEXT, ...times }],
    chatMessages: [
      {
        id: 'message',
        conversationId: 'conversation',
        role: 'user',
        text: PRIVATE_TEXT,
        status: 'sent',
        errorCode: null,
        isCrisis: false,
        createdAt: time,
      },
    ],
    favorites: [{ id: 'favorite', kind: 'sound', refId: 'rain', addedAt: time }],
    mixes: [{ id: 'mix', name: PRIVATE_TEXT, items: [{ soundId: 'rain', volume: 70 }], ...times }],
    notes: [{ id: 'note', title: 'Night', body: PRIVATE_TEXT, updatedAt: time }],
    tasks: [{ id: 'task', title: PRIVATE_TEXT, due: '2027-01-15', done: true, sortOrder: 0 }],
    waterLog: [{ date: '2027-01-10', glasses: 3 }],
  });
});

test('the export holds no session token, push token or install id', async () => {
  const { stores, services, credentials } = await launchWithUserData();
  const secrets = [
    credentials.getSession().token,
    credentials.getHeaders()['X-Install-Id'],
    services.pushGateway.token,
  ];

  await stores.privacy.exportData();

  expect(secrets.filter((secret) => services.exportFiles.file.json.includes(secret))).toEqual([]);
});

test('a corrupt value is exported as it is stored', async () => {
  const application = await launchWithUserData();
  await application.database.run("UPDATE mixes SET items = '[{\"soundId'");

  expect((await exportContent(application)).mixes[0].items).toBe('[{"soundId');
});

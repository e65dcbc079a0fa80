import { readdirSync, readFileSync } from 'node:fs';

import { createFakeServices } from './fakes/services';
import { launchApplication } from './support/launch-application';

const FIXTURE_DIRECTORY = 'test/fixtures';

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (fileName) => {
  function launchOnFixture() {
    const services = createFakeServices();
    services.sqlConnection.sqlite.exec(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
    return launchApplication({ services });
  }

  const items = [
    { soundId: 'rain', volume: 80 },
    { soundId: 'withdrawn', volume: 20 },
  ];

  test.each([
    ['savedMixes', { mixes: [{ name: 'Storm 🌧', items }] }],
    ['favorites', { favorites: [expect.anything(), expect.anything()] }],
    ['mix', { name: 'Storm 🌧', items }],
    ['playbackSettings', { soloVolume: 40, allowsOtherAudio: true }],
    ['alarms', { alarms: [{ time: '07:00', days: [1, 2, 3, 4, 5], label: 'Wake up' }] }],
    ['water', { settings: { enabled: true, goal: 6 } }],
    ['quote', { settings: { time: '09:30' } }],
    ['weather', { city: { name: 'Lisbon' } }],
    ['chatHistory', { messages: [{ text: 'Hello' }, { text: 'Good evening.' }] }],
    ['chatDraft', { draft: 'One more thing' }],
    ['notes', { items: [{ title: 'Café', excerpt: "It's quiet." }] }],
    ['tasks', { items: [{ title: 'Water the fern', due: '2027-01-15' }] }],
  ])('opens with its %s', async (storeName, expectedState) => {
    const { stores } = await launchOnFixture();

    expect(stores[storeName].getState()).toMatchObject(expectedState);
  });

  test('keeps its corrupt mix and says so', async () => {
    const { services, toast } = await launchOnFixture();

    expect(services.sqlConnection.sqlite.prepare('SELECT id FROM mixes').all()).toHaveLength(2);
    expect(toast.getState().toast.message).toMatch(/^Some saved items couldn't be read/);
  });
});

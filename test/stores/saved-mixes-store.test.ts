import { listMixes } from '../../src/core/saved-mix';
import { launchApplication } from '../support/launch-application';
import { FREE_ENTITLEMENT, launchPremiumApplication } from '../support/premium';

const RAIN_ITEMS = [{ soundId: 'rain', volume: 80 }];
const FIRE_ITEMS = [{ soundId: 'fire', volume: 20 }];

async function createMixes(stores, names) {
  const mixes = [];
  for (const name of names) mixes.push((await stores.savedMixes.create(name, RAIN_ITEMS)).mix);
  return mixes;
}

function getMixNames(stores) {
  return stores.savedMixes.getState().mixes.map(({ name }) => name);
}

test('mixes survive a relaunch, newest first', async () => {
  const { stores, relaunch } = await launchApplication();
  const [first, second] = await createMixes(stores, ["Rain'); DROP TABLE mixes; --", '🌧️']);

  expect((await relaunch()).stores.savedMixes.getState().mixes).toEqual([second, first]);
});

test('a free user cannot save a fourth mix, even with simultaneous saves', async () => {
  const { stores } = await launchApplication();

  const results = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => stores.savedMixes.create(name, RAIN_ITEMS)),
  );

  expect(results[3]).toEqual({ ok: false, error: 'limit_reached' });
  expect(getMixNames(stores)).toEqual(['C', 'B', 'A']);
});

test('a premium user can save a fourth mix', async () => {
  const { stores } = await launchPremiumApplication();

  await createMixes(stores, ['A', 'B', 'C', 'D']);

  expect(getMixNames(stores)).toHaveLength(4);
});

test('mixes above the limit can still be changed after premium ends', async () => {
  const { stores } = await launchPremiumApplication();
  const [mix] = await createMixes(stores, ['A', 'B', 'C', 'D']);
  await stores.entitlement.accept(FREE_ENTITLEMENT);

  await stores.savedMixes.update(mix, { name: 'E' });

  expect(getMixNames(stores).sort()).toEqual(['B', 'C', 'D', 'E']);
});

test('an invalid name is refused', async () => {
  const { stores } = await launchApplication();

  expect(await stores.savedMixes.create(' ', RAIN_ITEMS)).toEqual({
    ok: false,
    error: 'name_empty',
  });
});

test("renaming to another mix's name adds a suffix", async () => {
  const { stores } = await launchApplication();
  const [, mix] = await createMixes(stores, ['Storm', 'Calm']);

  const result = await stores.savedMixes.update(mix, { name: 'storm' });

  expect(result.mix.name).toBe('storm (2)');
});

test("changing the case of a mix's own name adds no suffix", async () => {
  const { stores } = await launchApplication();
  const [mix] = await createMixes(stores, ['storm']);

  await stores.savedMixes.update(mix, { name: 'Storm' });

  expect(getMixNames(stores)).toEqual(['Storm']);
});

test('updating a mix keeps its heart', async () => {
  const { stores, relaunch } = await launchApplication();
  const [mix] = await createMixes(stores, ['Storm']);
  await stores.favorites.toggle('mix', mix.id);

  await stores.savedMixes.update(mix, { items: FIRE_ITEMS });

  const { savedMixes, favorites } = (await relaunch()).stores;
  expect(listMixes(savedMixes.getState().mixes, favorites.getState().favorites)).toMatchObject([
    { mix: { items: FIRE_ITEMS }, isFavorite: true },
  ]);
});

test('hearted mixes are listed first', async () => {
  const { stores } = await launchApplication();
  const [oldestMix] = await createMixes(stores, ['A', 'B', 'C']);

  await stores.favorites.toggle('mix', oldestMix.id);

  const items = listMixes(
    stores.savedMixes.getState().mixes,
    stores.favorites.getState().favorites,
  );
  expect(items.map(({ mix }) => mix.name)).toEqual(['A', 'C', 'B']);
});

test('deleting a mix removes its favorite', async () => {
  const { stores } = await launchApplication();
  const [mix] = await createMixes(stores, ['Storm']);
  await stores.favorites.toggle('mix', mix.id);

  await stores.savedMixes.delete(mix);

  expect(stores.favorites.getState().favorites).toEqual([]);
});

test('restoring a deleted mix brings back the mix and its favorite', async () => {
  const { stores, relaunch } = await launchApplication();
  const [mix] = await createMixes(stores, ['Storm']);
  await stores.favorites.toggle('mix', mix.id);
  const { favorites } = stores.favorites.getState();

  await stores.savedMixes.restore(await stores.savedMixes.delete(mix));

  const relaunchedStores = (await relaunch()).stores;
  expect(relaunchedStores.savedMixes.getState().mixes).toEqual([mix]);
  expect(relaunchedStores.favorites.getState().favorites).toEqual(favorites);
});

test('a double tap on a heart ends where it began', async () => {
  const { stores } = await launchApplication();

  await Promise.all([
    stores.favorites.toggle('sound', 'rain'),
    stores.favorites.toggle('sound', 'rain'),
  ]);

  expect(stores.favorites.getState().favorites).toEqual([]);
});

test('a failed write is reported and adds no mix', async () => {
  const { stores, services } = await launchApplication();
  jest.spyOn(services.sqlConnection, 'runAsync').mockRejectedValue(new Error('disk is full'));

  const result = await stores.savedMixes.create('Storm', RAIN_ITEMS);

  expect(result).toEqual({ ok: false, error: 'storage_failed' });
  expect(getMixNames(stores)).toEqual([]);
});

test('a corrupt row leaves the other mixes intact', async () => {
  const { stores, database, relaunch } = await launchApplication();
  await createMixes(stores, ['Corrupt', 'Valid']);
  await database.run("UPDATE mixes SET items = '[{' WHERE name = 'Corrupt'");

  expect(getMixNames((await relaunch()).stores)).toEqual(['Valid']);
});

describe("the Mixer's mix", () => {
  async function launchWithLoadedMix() {
    const { stores } = await launchApplication();
    stores.mix.replace({ items: RAIN_ITEMS, name: null, savedMixId: null });
    const [mix] = await createMixes(stores, ['Storm']);
    return { stores, mix };
  }

  test('takes the name under which it is saved', async () => {
    const { stores, mix } = await launchWithLoadedMix();

    expect(stores.mix.getState()).toMatchObject({ name: 'Storm', savedMixId: mix.id });
  });

  test('becomes the copy when it is saved as new', async () => {
    const { stores } = await launchWithLoadedMix();

    const [copy] = await createMixes(stores, ['Storm']);

    expect(stores.mix.getState()).toMatchObject({ name: 'Storm (2)', savedMixId: copy.id });
  });

  test('follows a rename and keeps its unsaved changes', async () => {
    const { stores, mix } = await launchWithLoadedMix();
    stores.mix.setVolume('rain', 10);

    await stores.savedMixes.update(mix, { name: 'Drizzle' });

    expect(stores.mix.getState()).toMatchObject({ name: 'Drizzle', items: [{ volume: 10 }] });
  });

  test('keeps its sounds when the saved mix is deleted', async () => {
    const { stores, mix } = await launchWithLoadedMix();

    await stores.savedMixes.delete(mix);

    expect(stores.mix.getState()).toEqual({ items: RAIN_ITEMS, name: null, savedMixId: null });
  });
});

import { launchApplication } from '../support/launch-application';
import { flushPromises } from '../support/wait-until';

test('the mix and its volumes are back after a relaunch', async () => {
  const { stores, relaunch } = await launchApplication();
  stores.mix.addSound('rain');
  stores.mix.setVolume('rain', 35);
  stores.mix.commitVolumes();

  const relaunched = await relaunch();

  expect(relaunched.stores.mix.getState().items).toEqual([{ soundId: 'rain', volume: 35 }]);
});

test("a starter mix's name is dropped when its sounds change", async () => {
  const { stores } = await launchApplication();
  stores.mix.replace({ items: [{ soundId: 'rain', volume: 70 }], name: 'Storm', savedMixId: null });

  stores.mix.addSound('fire');

  expect(stores.mix.getState().name).toBeNull();
});

test('on a full disk the change stays on screen and the failure is shown', async () => {
  const { stores, services } = await launchApplication();
  services.sqlConnection.runAsync = () => Promise.reject(new Error('database or disk is full'));

  stores.mix.addSound('rain');
  await flushPromises();

  expect(stores.mix.getState().items).toHaveLength(1);
  expect(stores.toast.getState().toast.message).toMatch(/^Couldn't save/);
});

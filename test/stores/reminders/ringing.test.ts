import { WEEKDAYS } from '../../../src/core/alarm';
import { launchReminders, MONDAY } from '../../support/reminders';
import { flushPromises } from '../../support/wait-until';

const RAIN = { kind: 'sound', soundId: 'rain' };

async function launchRinging({ isForeground = true, platform = 'android', days = [] } = {}) {
  const application = await launchReminders({ notifications: { platform } });
  const alarm = await application.addAlarm({ days });
  await application.setForeground(isForeground);
  await application.advanceTo(`${MONDAY}T07:00`);
  return { ...application, alarm };
}

describe('with the app open', () => {
  test('an alarm opens the ringing view', async () => {
    const { stores, alarm } = await launchRinging();

    expect(stores.ringing.getState().alarmId).toBe(alarm.id);
  });

  test('on Android, its notification keeps ringing at the alarm volume', async () => {
    const { services, notifications } = await launchRinging();

    expect(await notifications.getDelivered()).toHaveLength(1);
    expect(services.audioContexts).toEqual([]);
  });

  test('on iOS, the app plays its sound for 60 seconds', async () => {
    const { services } = await launchRinging({ platform: 'ios' });

    expect(services.audioContexts[0].sources).toMatchObject([{ offsetSec: 0, stopTime: 60 }]);
  });

  test('ambient playback stays paused after it', async () => {
    const { stores, addAlarm, advanceTo } = await launchReminders();
    const { id } = await addAlarm();
    stores.playback.play(RAIN);
    await advanceTo(`${MONDAY}T07:00`);

    await stores.ringing.stop(id);
    await flushPromises();

    expect(stores.playback.getState().status).toBe('paused');
  });

  test('Stop releases the audio', async () => {
    const { stores, services, alarm } = await launchRinging({ platform: 'ios' });

    await stores.ringing.stop(alarm.id);
    await flushPromises();

    expect(services.audioContexts[0].state).toBe('closed');
    expect(services.audioSession.options).toBeNull();
  });
});

describe('with the app in the background', () => {
  test('Snooze rings again 10 minutes later', async () => {
    const { respond, advanceTo, getDeliveryTimes } = await launchRinging({ isForeground: false });

    await respond('snooze');
    await advanceTo(`${MONDAY}T09:00`);

    expect(getDeliveryTimes()).toEqual([`${MONDAY}T07:00`, `${MONDAY}T07:10`]);
  });

  test('a snooze survives a relaunch', async () => {
    const { respond, relaunch, advanceTo, getDeliveryTimes } = await launchRinging({
      isForeground: false,
    });
    await respond('snooze');

    await relaunch();
    await advanceTo(`${MONDAY}T09:00`);

    expect(getDeliveryTimes().at(-1)).toBe(`${MONDAY}T07:10`);
  });

  test('a press that is reported again after a relaunch snoozes once', async () => {
    const { respond, relaunch, advanceTo, getDeliveryTimes } = await launchRinging({
      isForeground: false,
    });
    await respond('snooze');
    await advanceTo(`${MONDAY}T07:05`);
    await relaunch();

    await respond('snooze');
    await advanceTo(`${MONDAY}T09:00`);

    expect(getDeliveryTimes()).toEqual([`${MONDAY}T07:00`, `${MONDAY}T07:10`]);
  });

  test('Stop dismisses the notification', async () => {
    const { notifications, respond } = await launchRinging({ isForeground: false });

    await respond('stop');

    expect(await notifications.getDelivered()).toEqual([]);
  });

  test("on iOS, Stop cancels today's continuation and keeps tomorrow's alarm", async () => {
    const { respond, advanceTo, getDeliveryTimes } = await launchRinging({
      isForeground: false,
      platform: 'ios',
      days: WEEKDAYS,
    });

    await respond('stop');
    await advanceTo('2027-01-12T07:00');

    expect(getDeliveryTimes()).toEqual([`${MONDAY}T07:00`, '2027-01-12T07:00']);
  });

  test('a tap continues the sound from where the notification was', async () => {
    const { services, advanceTo, respond } = await launchRinging({ isForeground: false });
    await advanceTo(`${MONDAY}T07:00:20`);

    await respond('open');

    expect(services.audioContexts[0].sources).toMatchObject([{ offsetSec: 20, stopTime: 40 }]);
  });

  test('opening the app opens the ringing view', async () => {
    const { stores, alarm, setForeground } = await launchRinging({ isForeground: false });

    await setForeground(true);

    expect(stores.ringing.getState().alarmId).toBe(alarm.id);
  });

  test('a tap after the 60 seconds opens the ringing view in silence', async () => {
    const { stores, services, alarm, advanceTo, respond } = await launchRinging({
      isForeground: false,
    });
    await advanceTo(`${MONDAY}T07:02`);

    await respond('open');

    expect(stores.ringing.getState().alarmId).toBe(alarm.id);
    expect(services.audioContexts).toEqual([]);
  });
});

describe('a preview', () => {
  async function launchPreviewOverRain() {
    const application = await launchReminders();
    application.stores.playback.play(RAIN);
    await flushPromises();
    application.stores.alarmSound.preview('soft_piano');
    await flushPromises();
    return application;
  }

  test('pauses ambient playback', async () => {
    const { stores } = await launchPreviewOverRain();

    expect(stores.playback.getState().status).toBe('paused');
  });

  test('resumes ambient playback when it ends, in the same audio session', async () => {
    const { stores, services } = await launchPreviewOverRain();

    services.audioContexts.at(-1).advance(8);
    await flushPromises();

    expect(stores.playback.isPlaying(RAIN)).toBe(true);
    expect(services.audioSession.options).not.toBeNull();
  });

  test('replaces the previous one', async () => {
    const { stores, services } = await launchPreviewOverRain();

    stores.alarmSound.preview('singing_bowl');
    await flushPromises();

    expect(services.audioContexts.map(({ state }) => state)).toEqual([
      'suspended',
      'closed',
      'running',
    ]);
  });
});

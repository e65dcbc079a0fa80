import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import alarms from './en/alarms.json';
import calm from './en/calm.json';
import chat from './en/chat.json';
import common from './en/common.json';
import favorites from './en/favorites.json';
import mixer from './en/mixer.json';
import more from './en/more.json';
import notes from './en/notes.json';
import paywall from './en/paywall.json';
import player from './en/player.json';
import privacy from './en/privacy.json';
import quote from './en/quote.json';
import savedMixes from './en/saved-mixes.json';
import sounds from './en/sounds.json';
import timer from './en/timer.json';
import water from './en/water.json';
import weather from './en/weather.json';

const en = {
  account,
  alarms,
  calm,
  chat,
  common,
  favorites,
  mixer,
  more,
  notes,
  paywall,
  player,
  privacy,
  quote,
  savedMixes,
  sounds,
  timer,
  water,
  weather,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languageOf, usePreferences } from '@/preferences/preferences';
import * as account from './locales/account';
import * as backup from './locales/backup';
import * as care from './locales/care';
import * as common from './locales/common';
import * as community from './locales/community';
import * as dogs from './locales/dogs';
import * as entries from './locales/entries';
import * as household from './locales/household';
import * as neighbours from './locales/neighbours';
import * as places from './locales/places';
import * as problems from './locales/problems';
import * as story from './locales/story';
import * as walks from './locales/walks';

/** Each file holds a feature's text in both languages. The Korean is model-made. */
const FEATURES = {
  common,
  problems,
  account,
  dogs,
  entries,
  walks,
  neighbours,
  community,
  places,
  backup,
  care,
  household,
  story,
};

type Catalogue = { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const catalogue = (language: 'en' | 'ko') => ({
  translation: Object.fromEntries(
    Object.entries(FEATURES).map(([name, texts]) => [name, texts[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: languageOf(usePreferences.getState()),
  resources: { en: catalogue('en'), ko: catalogue('ko') },
  initAsync: false,
  showSupportNotice: false,
  // Text is only ever shown as text, so escaping it would show the escapes.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe((preferences) => {
  if (languageOf(preferences) !== i18n.language) void i18n.changeLanguage(languageOf(preferences));
});

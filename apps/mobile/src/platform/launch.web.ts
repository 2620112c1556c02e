import type * as Phone from './launch';

/** A reload's old page may hold the lock for a moment, which is not worth a message. */
const PATIENCE_MS = 1000;

/** Only one tab can have the database open, so the others wait their turn. */
export const claimDevice: typeof Phone.claimDevice = (onWaiting) => {
  if (!isSecureContext) return Promise.reject(new Error('Open this address over HTTPS.'));
  if (!__DEV__) void navigator.serviceWorker.register('/sw.js').catch(console.warn);
  return new Promise((resolve) => {
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    void navigator.locks.request('journal', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => undefined);
    });
  });
};

export const applyAppearance: typeof Phone.applyAppearance = ({ theme, language }) => {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
};

import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { startServerProcess } from '../../../../test/support/server-process';
import { phone, subscribe, unboxPhone } from './phone';

const PATIENCE = { timeout: 30_000, interval: 20 };
const { setTimeout: realTimeout, setInterval: realInterval } = globalThis;
let server;

export const theServer = () => server;

/** Gives each test of a file a new phone, and all of them the real server. */
export function setUpPhones() {
  beforeAll(async () => {
    server = await startServerProcess(join(__dirname, '../../../..'));
    process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  });
  afterAll(() => server.close());
  beforeEach(() => {
    unboxPhone();
    jest.spyOn(console, 'error').mockClear();
  });
  afterEach(() => {
    kill();
    rmSync(phone.folder, { recursive: true });
    expect(console.error).not.toHaveBeenCalled();
  });
}

/** Ends the app with no warning: no call returns, and an open transaction is lost. */
export function kill() {
  const { run } = phone;
  if (!run?.isAlive) return;
  run.isAlive = false;
  run.ended.abort();
  run.screen?.unmount();
  for (const db of run.databases) db.close();
  for (const timer of run.timers) clearTimeout(timer);
}

/** Starts the app's bundle afresh. In the background it has no screens, as when the system wakes it. */
export function launch(state = 'active') {
  kill();
  jest.resetModules();
  const run = (phone.run = {
    isAlive: true,
    ended: new AbortController(),
    databases: [],
    timers: [],
    networkListeners: new Set(),
    stateListeners: new Set(),
    tapListeners: new Set(),
  });
  const owned = (start) =>
    Object.assign((...values) => (run.timers.push(start(...values)), run.timers.at(-1)), start);
  // Loading Expo installs its own fetch, so the stand-in comes after it.
  require('expo');
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  Object.assign(globalThis, {
    setTimeout: owned(realTimeout),
    setInterval: owned(realInterval),
    fetch: require('./network').phoneFetch,
    FormData: installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
  });
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  Object.assign(require('react-native').AppState, {
    currentState: state,
    addEventListener: (_, listener) => subscribe(run.stateListeners, listener),
  });
  require('@/features/walks/receive-fixes');
  return state === 'active' ? showScreens() : null;
}

function showScreens() {
  require('expo-router/build/testing-library/mocks');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  const { fireEvent, render, waitFor } = require('@testing-library/react-native/pure');
  const root = require('react').createElement(require('expo-router').ExpoRoot, {
    context: getMockContext(join(__dirname, '../../src/app')),
    location: '/',
  });
  const screen = (phone.run.screen = render(root));
  // The app changes by itself as its database and network answer, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const words = () =>
    screen
      .queryAllByText(/./)
      .map(({ props }) => props.children)
      .join(' | ');
  const until = (check) =>
    waitFor(check, {
      ...PATIENCE,
      onTimeout: ({ message }) => new Error(`${message.split('\n')[0]}\nOn screen: ${words()}`),
    });
  const app = {
    screen,
    until,
    see: (words) => until(() => screen.getAllByText(words)[0]),
    // By their number: printing the elements at each miss would starve the app.
    seeNo: (words) => until(() => expect(screen.queryAllByText(words).length).toBe(0)),
    // Found and pressed in one step, since a list may replace the element a moment later.
    tap: (name, role = 'button') =>
      until(() => fireEvent.press(screen.getAllByRole(role, { name, disabled: false }).at(-1))),
    type: async (label, text) =>
      fireEvent.changeText(await until(() => screen.getByLabelText(label)), text),
    fire: fireEvent,
    photoSource: (size) =>
      screen.getByTestId(`photo-${size}`, { includeHiddenElements: true }).props.source,
    async signIn(email) {
      await app.tap('Continue with e-mail');
      await app.type('E-mail', email);
      await app.tap('Send code');
      await app.see('Check your mail');
      await app.type('Code', await server.nextCodeFor(email));
      await app.tap('Sign in');
    },
    async signUpWithDog(email = `${randomUUID()}@example.com`) {
      await app.signIn(email);
      await app.type('Nickname', 'Mina');
      await app.tap('Continue');
      await app.type('Name', 'Bori');
      await app.tap('Breed: Choose a breed');
      await app.tap('Maltese');
      await app.tap('Female', 'radio');
      await app.tap('Save');
      await app.see('0 footprints');
      return email;
    },
    async signOut() {
      await app.tap('Settings');
      await app.tap('Sign out');
      await app.see('Sign out?');
      await app.tap('Sign out');
      await app.see('Continue with e-mail');
    },
  };
  return app;
}

/** The owner goes to another app, and comes back. */
export function leaveAndReturn() {
  for (const state of ['inactive', 'background', 'active'])
    for (const listener of phone.run.stateListeners) listener(state);
}

export function tapNotification(content) {
  for (const listener of phone.run.tapListeners)
    listener({ notification: { request: { content } } });
}

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  for (const listener of phone.run.networkListeners) listener({ isConnected: isOnline });
}

import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cloudOn } from '../../../../test/support/cloud';

/** The device under the app. It outlives each run of the app, and tests set its switches. */
export const phone = (globalThis.phone ??= {});

export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Given the folder of its iCloud account, it is the same owner's next phone. */
export function unboxPhone(iCloudFolder) {
  const folder = mkdtempSync(join(tmpdir(), 'doglife-phone-'));
  for (const name of ['documents', 'cache']) mkdirSync(join(folder, name));
  Object.assign(phone, {
    folder,
    cloud: cloudOn(iCloudFolder ?? join(folder, 'icloud')),
    plannedNotifications: [],
    isOnline: true,
    isLocked: false,
    isFull: false,
    keychain: new Map(),
    /** An access token that the server is to call expired. */
    expiredToken: null,
    /** Files that the next picker returns. */
    picked: [],
    /** A promise here holds back the picker's answer. */
    fetchingPicked: null,
    mayUseCamera: true,
    /** A promise here holds back the encoding of photos. */
    encoding: null,
    location: { status: 'undetermined', answer: 'granted', accuracy: 'full', servicesOn: true },
    /** The location task's options while it is registered, which a kill does not end. */
    tracking: null,
    notifications: [],
    notificationAccess: { status: 'undetermined' },
    pushToken: `ExpoPushToken[${randomUUID()}]`,
    /** The notification whose tap starts the app. */
    tappedNotification: null,
    shared: [],
    requests: [],
    /** What belongs to the running app. */
    run: null,
  });
}

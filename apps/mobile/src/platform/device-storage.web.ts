import type * as Phone from './device-storage';

export const deviceStorage: typeof Phone.deviceStorage = localStorage;

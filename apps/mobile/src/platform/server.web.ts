import type * as Phone from './server';

export const server: typeof Phone.server = {
  url: location.origin,
  fetch: (...call) => fetch(...call),
};

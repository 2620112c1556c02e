import type { Server } from '@doglife/journal/api/transport';

/** Set when the app is built. Without it, a simulator finds the server that `npm start` runs. */
const url = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8787';

export const server: Server = { url: url.replace(/\/+$/, ''), fetch: (...call) => fetch(...call) };

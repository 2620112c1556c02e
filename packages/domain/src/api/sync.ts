import * as v from 'valibot';
import { SyncRequest, SyncResponse } from '../sync/wire';
import { endpoint, Nothing } from './endpoint';

export const MAX_SYNC_BYTES = 4_000_000;

/** An idle event stream sends a comment this often, so that a dead one can be told apart. */
export const HEARTBEAT_MS = 25_000;

export const sync = endpoint({
  method: 'POST',
  path: '/api/sync',
  summary: 'Send mutations and cursors; get outcomes, changed rows and new cursors',
  access: 'signed-in',
  input: SyncRequest,
  maxBodyBytes: MAX_SYNC_BYTES,
  output: SyncResponse,
});

/** Events carry a name and nothing else: `sync` and `alerts` say which has something new. */
export const events = endpoint({
  method: 'GET',
  path: '/api/events',
  summary: 'A stream of content-free events that tell an open app when to fetch',
  access: 'signed-in',
  input: Nothing,
  produces: 'text/event-stream',
  output: v.unknown(),
});

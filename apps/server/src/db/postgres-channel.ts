import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { OpenChannel } from '../wakeups';
import { connectionTo } from './dialect';

const RECONNECT_MS = 500;
/** A notification holds under 8,000 bytes. */
const TOPICS_PER_NOTIFICATION = 150;

/** LISTEN and NOTIFY on a connection of its own. Topics wait while the database is away. */
export const postgresChannel =
  (connectionString: string): OpenChannel =>
  async (hear, onMissed) => {
    const sender = randomUUID();
    const waiting = new Set<string>();
    let client: pg.Client | null = null;
    let sending = Promise.resolve();
    let timer: NodeJS.Timeout | undefined;
    let isClosed = false;

    async function connect() {
      const next = new pg.Client(connectionTo(connectionString));
      // A connection that fails also ends, which is handled below.
      next.on('error', () => undefined);
      next.on('notification', ({ payload = '' }) => {
        const [from, ...topics] = payload.split(' ');
        if (from !== sender) topics.forEach(hear);
      });
      await next.connect();
      await next.query('SET synchronous_commit = off; LISTEN doglife');
      if (isClosed) return next.end();
      client = next.on('end', reconnect);
      flush();
    }

    function reconnect() {
      client = null;
      if (!isClosed)
        timer = setTimeout(() => void connect().then(onMissed, reconnect), RECONNECT_MS);
    }

    function flush() {
      sending = sending.then(async () => {
        while (client && waiting.size > 0) {
          const topics = [...waiting].slice(0, TOPICS_PER_NOTIFICATION);
          for (const topic of topics) waiting.delete(topic);
          try {
            await client.query("SELECT pg_notify('doglife', $1)", [[sender, ...topics].join(' ')]);
          } catch {
            return topics.forEach((topic) => waiting.add(topic));
          }
        }
      });
    }

    await connect();
    return {
      send(topic) {
        waiting.add(topic);
        flush();
      },
      async close() {
        isClosed = true;
        clearTimeout(timer);
        await sending;
        await client?.end();
      },
    };
  };

import type { Expo, ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import type { Services } from '../services';
import type { PushRow } from './tables';

/** The most that the push service takes in one request. */
const BATCH = 100;
const FIRST_RETRY_MS = 30_000;
/** With doubling waits, about 8 hours. After that the alert is old news. */
const MAX_ATTEMPTS = 10;
/** When the push service advises asking for a receipt. */
const RECEIPT_AFTER_MS = 15 * 60_000;

let client: Promise<Expo> | undefined;

/** Loaded when it is first needed, since the SDK reads its address as it loads. */
const pushService = ({ config }: Services) =>
  (client ??= import('expo-server-sdk').then(
    ({ Expo }) => new Expo({ accessToken: config.EXPO_ACCESS_TOKEN }),
  ));

/** Sends what is due and checks receipts that are due. Returns when the queue is next due. */
export async function workPushQueue(services: Services): Promise<number | undefined> {
  const { db, now } = services;
  for (;;) {
    // Claimed by moving it to its next attempt, so a crash or a failure only means a later try.
    const rows = await db
      .updateTable('push_queue')
      .set((row) => ({ attempts: row('attempts', '+', 1), due_at: now() + FIRST_RETRY_MS }))
      .where('due_at', '<=', now())
      .where(
        'id',
        'in',
        db.selectFrom('push_queue').select('id').where('due_at', '<=', now()).limit(BATCH),
      )
      .returningAll()
      .execute();
    if (rows.length === 0) break;
    const unsent = rows.filter((row) => !row.ticket_id);
    const sent = rows.filter((row) => row.ticket_id);
    const answers = [
      ...(await ask(services, unsent, send)),
      ...(await ask(services, sent, fetchReceipts)),
    ];
    for (const [index, row] of [...unsent, ...sent].entries())
      await settle(services, row, answers[index]);
  }
  return (
    await db.selectFrom('push_queue').select('due_at').orderBy('due_at').limit(1).executeTakeFirst()
  )?.due_at;
}

type Answer = ExpoPushTicket | ExpoPushReceipt | undefined;

const send = (expo: Expo, rows: PushRow[]) =>
  expo.sendPushNotificationsAsync(
    rows.map((row) => ({ ...(JSON.parse(row.message) as ExpoPushMessage), to: row.token })),
  );

async function fetchReceipts(expo: Expo, rows: PushRow[]): Promise<Answer[]> {
  const ids = rows.map((row) => row.ticket_id ?? '');
  const receipts = await expo.getPushNotificationReceiptsAsync(ids);
  return ids.map((id) => receipts[id]);
}

async function ask(
  services: Services,
  rows: PushRow[],
  call: (expo: Expo, rows: PushRow[]) => Promise<Answer[]>,
): Promise<Answer[]> {
  try {
    return rows.length > 0 ? await call(await pushService(services), rows) : [];
  } catch (error) {
    // Only the status: the service's message quotes tokens.
    services.log.warn(
      { status: (error as { statusCode?: number }).statusCode },
      'push service failed',
    );
    return rows.map(() => undefined);
  }
}

async function settle({ db, now, log }: Services, row: PushRow, answer: Answer) {
  const error = answer?.status === 'error' ? (answer.details?.error ?? 'Unknown') : null;
  const update = db.updateTable('push_queue').where('id', '=', row.id);
  if (error === 'DeviceNotRegistered') {
    await db.deleteFrom('push_tokens').where('token', '=', row.token).execute();
  } else if (answer && 'id' in answer) {
    await update.set({ ticket_id: answer.id, due_at: now() + RECEIPT_AFTER_MS }).execute();
  } else if ((!answer || error === 'MessageRateExceeded') && row.attempts < MAX_ATTEMPTS) {
    await update
      .set({
        ticket_id: answer ? null : row.ticket_id,
        due_at: now() + FIRST_RETRY_MS * 2 ** (row.attempts - 1),
      })
      .execute();
  } else {
    if (error) log.warn({ error }, 'push was refused');
    await db.deleteFrom('push_queue').where('id', '=', row.id).execute();
  }
}

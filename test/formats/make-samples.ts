// Writes a sample of each stored format into a new ZIP. Once released, a sample never changes.
import { copyFileSync, cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp as backUpPhone } from '@doglife/journal/backup/back-up';
import { logCare } from '@doglife/journal/care/care';
import { listReminders, markDone, saveReminder } from '@doglife/journal/care/reminders';
import { logWeight } from '@doglife/journal/care/weights';
import { sql } from 'kysely';
import { backUp } from '../../apps/server/src/backup/back-up';
import { must } from '../../packages/journal/test/support/device';
import { sqliteDriver } from '../../scripts/node-ports';
import { cloudOn } from '../support/cloud';
import { member } from '../support/community';
import {
  exportOf,
  newDog,
  newEntry,
  newPhoto,
  newWalk,
  phoneOf,
  syncInOrder,
} from '../support/journals';
import { startServer } from '../support/server';
import { asZip, wireOf } from './samples';

const path = join('test/formats/samples', `${process.argv[2]}.zip`);
if (!process.argv[2] || existsSync(path))
  throw new Error('Name a new sample: npm run samples -- NAME');
const server = await startServer();
const folder = join(server.dataDir, 'sample');
mkdirSync(join(folder, 'server'), { recursive: true });

const driver = sqliteDriver(join(server.dataDir, 'phone.sqlite'));
const phone = await phoneOf(server, 'mina@example.com', { driver });
const dogId = await newDog(phone, '보리', { photo: await newPhoto(phone) });
await newEntry(phone, dogId, 'Shared', { photos: [await newPhoto(phone)] });
await newEntry(phone, dogId, 'Private', { photos: [await newPhoto(phone)], visibility: 'private' });
await newWalk(phone, dogId);
must(await logCare(phone, 'meal', [dogId]));
must(await logWeight(phone, dogId, '2026-05-01', 4.5));
must(
  await saveReminder(phone, null, {
    dogIds: [dogId],
    title: 'Tablet',
    date: '2026-05-01',
    every: null,
  }),
);
must(await markDone(phone, (await listReminders(phone))[0]));
await syncInOrder(phone);
await (await member(server)).post({ title: 'A post' });
await newEntry(phone, dogId, 'Unsent');

await backUpPhone(phone, cloudOn(join(folder, 'icloud')));
writeFileSync(join(folder, 'export.zip'), await exportOf(phone));
await phone.close();
copyFileSync(join(server.dataDir, 'phone.sqlite'), join(folder, 'phone.sqlite'));
must(await backUp(server.services, join(folder, 'server-backup')));
await sql`VACUUM INTO ${join(folder, 'server/doglife.sqlite')}`.execute(server.services.db);
cpSync(join(server.dataDir, 'photos'), join(folder, 'server/photos'), { recursive: true });
writeFileSync(join(folder, 'wire.json'), JSON.stringify(await wireOf(server)));
writeFileSync(path, await asZip(folder));
await server.close();

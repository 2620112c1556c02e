import { randomUUID } from 'node:crypto';
import { blaming, settingError } from './config';
import { photoFileName } from './photos/files';
import type { Services } from './services';

/** Enough that a few lost files do not stop a start. */
const SAMPLED_PHOTOS = 20;

/** With another store than the database's, photos and the privacy log would be split between two. */
export async function checkStore({ config, db, files }: Services): Promise<void> {
  const setting = config.S3_URL ? 'S3_URL' : 'DOGLIFE_DATA_DIR';
  await blaming(setting, 'Let this server write and delete there.', async () => {
    const name = `probe-${randomUUID()}`;
    // Empty, so that a full disk still serves what it has.
    await files.put(name, new Uint8Array());
    await files.remove(name);
  });

  const photos = await db
    .selectFrom('photos')
    .select('storage_key')
    .where('storage_key', 'is not', null)
    .orderBy('id')
    .limit(SAMPLED_PHOTOS)
    .$narrowType<{ storage_key: string }>()
    .execute();
  for (const photo of photos)
    if (await files.get(photoFileName(photo.storage_key, 'small'))) return;
  if (photos.length > 0)
    throw settingError(
      setting,
      "This database's photos are not there. Give every process the same S3_URL or DOGLIFE_DATA_DIR. If they are lost, restore a backup.",
    );
}

/** Only a refusal stops the start: while the mail server is away, all but sign-in works. */
export async function checkMail({ mailer, log }: Services): Promise<void> {
  await mailer.verify().catch((cause: { code?: string; responseCode?: number }) => {
    if (cause.code === 'EAUTH' && Number(cause.responseCode) >= 500)
      throw settingError('SMTP_URL', 'Check its user and password.', cause);
    log.warn({ code: cause.code }, 'the mail server of SMTP_URL cannot be reached');
  });
}

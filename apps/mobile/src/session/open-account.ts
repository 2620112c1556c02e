import type { Account } from '@doglife/domain/account';
import { readAccount, storedAccount } from '@doglife/journal/account';
import { createApi } from '@doglife/journal/api/client';
import { type Journal, openJournal } from '@doglife/journal/journal';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from '@/platform/database';
import { eraseDocuments } from '@/platform/documents';
import { openPhotoFolder, type PhotoFolder } from '@/platform/files';
import { shrink } from '@/platform/photos';
import { server } from '@/platform/server';
import { sha256 as hashBytes } from '@/platform/sha256';
import { eraseSqlite } from '@/platform/sqlite';
import { tokenStore } from '@/platform/tokens';
import { useSession } from './session';

export interface OpenAccount {
  journal: Journal;
  photos: PhotoFolder;
}

/** Each server and account has its own database, photo folder and tokens. */
const storageName = (accountId: string) =>
  `${bytesToHex(sha256(utf8ToBytes(server.url))).slice(0, 8)}-${accountId}`;

export const tokensOf = (accountId: string) => tokenStore(storageName(accountId));

const opened = new Map<string, Promise<OpenAccount>>();

/** Needs neither the network nor the keychain. Screens and background tasks share the result. */
export function openAccount(account: Account): Promise<OpenAccount> {
  const opening = opened.get(account.id) ?? open(account);
  opened.set(account.id, opening);
  opening.catch(() => opened.delete(account.id));
  return opening;
}

/** Removes an account's database and photos from this device. No screen may be showing them. */
export async function eraseAccountHere(account: Account): Promise<void> {
  const { journal, photos } = await openAccount(account);
  await journal.close();
  await photos.erase();
  await eraseDocuments();
  opened.delete(account.id);
  await eraseSqlite(storageName(account.id));
}

async function open(account: Account): Promise<OpenAccount> {
  const name = storageName(account.id);
  const photos = await openPhotoFolder(name);
  const journal = await openJournal(account, {
    driver: await openDatabase(name),
    files: photos,
    api: createApi(server, account.id, tokensOf(account.id)),
    now: () => Date.now(),
    newId: randomUUID,
    sha256: hashBytes,
    shrink,
    reportError: console.error,
  });
  const follow = async () => {
    const current = await readAccount(journal);
    if (useSession.getState().account?.id === current.id) useSession.setState({ account: current });
  };
  journal.subscribe((topics) => {
    if (topics.has(storedAccount.topic)) follow().catch(journal.reportError);
  });
  await follow();
  return { journal, photos };
}

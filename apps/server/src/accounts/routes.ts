import { deleteAccount, getStorage } from '@doglife/domain/api/account';
import { route } from '../http/route';
import { storageOf } from '../photos/upload';
import { closeAccount } from './delete-account';

export const accountRoutes = [
  route(getStorage, ({ viewer, services }) => storageOf(services.db, services, viewer.id)),
  route(
    deleteAccount,
    async ({ input, viewer, services }) =>
      (await closeAccount(services, viewer.id, input.successors)) ?? {},
  ),
];

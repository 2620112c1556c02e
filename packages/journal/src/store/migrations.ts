import { BACKUP_TABLES } from '../backup/tables';
import { CARE_TABLES } from '../care/tables';
import { FOOTPRINT_TABLES } from '../footprints/tables';
import { IMPORT_TABLES } from '../photos/import-tables';
import { PHOTO_TABLES } from '../photos/tables';
import { RECORD_TABLES } from '../records/tables';
import { SYNC_TABLES } from '../sync/tables';
import { WALK_TABLES } from '../walks/tables';
import { DRAFT_TABLES } from './drafts';
import { STATE_TABLES } from './state';

/** Each migration is a list of scripts, run in one transaction. */
export const MIGRATIONS: string[][] = [
  [
    // A script may refer to the tables above it.
    STATE_TABLES,
    DRAFT_TABLES,
    RECORD_TABLES,
    PHOTO_TABLES,
    SYNC_TABLES,
    FOOTPRINT_TABLES,
    WALK_TABLES,
    BACKUP_TABLES,
    IMPORT_TABLES,
    CARE_TABLES,
  ],
];

import type { Snapshot } from '@/rules/records/types';

export const BACKUP_APP_ID = 'ledgerline';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export function serializeBackup(snapshot: Snapshot, exportedAt: string): string {
  return JSON.stringify({
    app: BACKUP_APP_ID,
    version: BACKUP_VERSION,
    exportedAt,
    ...snapshot,
    settings: { ...snapshot.settings, lastExportedAt: exportedAt },
  });
}

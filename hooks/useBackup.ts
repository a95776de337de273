import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES, serializeBackup } from '@/rules/backup/format';
import { parseBackup } from '@/rules/backup/parseBackup';
import { toMoment } from '@/rules/calendar/days';
import type { Snapshot } from '@/rules/records/types';
import type { Result } from '@/rules/result';
import { toSnapshot } from '@/rules/studio/studio';

import { useActions, useStudio } from './useAppStore';
import { useDevice } from './useDevice';

export interface Backup {
  exportRecords: () => Promise<void>;
  exportQuarantine: () => Promise<void>;
  /** Resolves to undefined if the picker is cancelled. Changes nothing. */
  pickBackup: () => Promise<Result<Snapshot> | undefined>;
}

export function useBackup(): Backup {
  const { files, readClock } = useDevice();
  const { readQuarantine, showToast, updateSettings } = useActions();
  const studio = useStudio();

  function reportExportFailure(): void {
    showToast('Couldn’t export the file. Storage may be full.', 'error');
  }

  async function shareRecords(): Promise<void> {
    const { day, timestamp } = toMoment(readClock());
    const text = serializeBackup(toSnapshot(studio), timestamp);
    const { byteCount } = await files.shareJsonFile(`ledgerline-${day}.json`, text);
    if (byteCount > MAX_BACKUP_BYTES) {
      showToast(`This export is over ${MAX_BACKUP_MEGABYTES} MB, so it can’t be imported again.`, 'error');
    } else {
      showToast('Keep the file somewhere safe');
      await updateSettings({ lastExportedAt: timestamp });
    }
  }

  async function shareQuarantine(): Promise<void> {
    const text = JSON.stringify(await readQuarantine(), null, 2);
    await files.shareJsonFile(`ledgerline-damaged-${toMoment(readClock()).day}.json`, text);
  }

  async function readBackup(): Promise<Result<Snapshot> | undefined> {
    const file = await files.pickTextFile(MAX_BACKUP_BYTES);
    if (file.status === 'cancelled') return undefined;
    if (file.status === 'tooLarge') {
      return {
        ok: false,
        message: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a backup.`,
      };
    }
    return parseBackup(file.text);
  }

  return {
    exportRecords: () => shareRecords().catch(reportExportFailure),
    exportQuarantine: () => shareQuarantine().catch(reportExportFailure),
    pickBackup: () => readBackup().catch(() => ({ ok: false, message: 'This file couldn’t be read.' })),
  };
}

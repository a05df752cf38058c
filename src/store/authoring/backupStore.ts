import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';
import type { AppServices } from '@/lib/services';
import {
  getBackupFileName,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
  type BackupError,
} from '@/lib/slots/backupFile';
import { countSlots, type ButtonSet } from '@/lib/slots/buttons';
import { planImport, SLOT_CHANGES } from '@/lib/slots/importPlan';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import { formatSlotName, formatSlotNames } from './slotNames';
import type { SlotStore } from './slotStore';

interface BackupState {
  exportButtons: () => Promise<void>;
  importButtons: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

interface Dependencies {
  services: Pick<AppServices, 'fileTransfer'>;
  slots: SlotStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

export function createBackupStore(dependencies: Dependencies): BackupStore {
  const { services, slots, dialogs, messages, i18n } = dependencies;
  const { showInfoMessage, showErrorMessage, dismissMessage } = messages.getState();
  let isTransferring = false;

  /** The share sheet and the file picker each reject a second request while they are open. */
  async function runTransfer(transfer: () => Promise<void>, failure: LocalizedText): Promise<void> {
    if (isTransferring) return;
    isTransferring = true;
    dismissMessage();
    try {
      await transfer();
    } catch {
      showErrorMessage(failure);
    } finally {
      isTransferring = false;
    }
  }

  async function shareBackup(): Promise<void> {
    const storedSlots = slots.getState();
    const fileName = getBackupFileName(new Date());
    await services.fileTransfer.shareFile(fileName, serializeBackup(storedSlots));
    if (countSlots(storedSlots.unreadableSlots) > 0) {
      const slotNames = formatSlotNames(i18n, storedSlots.unreadableSlots);
      showErrorMessage({ key: 'authoring.backup.exportIncomplete', values: { slotNames } });
    }
  }

  async function importBackup(): Promise<void> {
    const file = await services.fileTransfer.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      showErrorMessage({ key: 'authoring.backup.errors.tooLarge' });
      return;
    }
    const result = parseBackup(await file.readText());
    if ('error' in result) showErrorMessage(describeBackupError(result.error));
    else await confirmAndImport(result.buttonSet);
  }

  function describeBackupError({ code, ...details }: BackupError): LocalizedText {
    const slotName = 'kind' in details ? formatSlotName(i18n, details.kind, details.slot) : '';
    return { key: `authoring.backup.errors.${code}`, values: { ...details, slotName } };
  }

  async function confirmAndImport(buttonSet: ButtonSet): Promise<void> {
    const plan = planImport(slots.getState(), buttonSet);
    const changes = SLOT_CHANGES.filter((change) => countSlots(plan[change]) > 0);
    if (changes.length === 0) {
      showInfoMessage({ key: 'authoring.backup.unchanged' });
      return;
    }
    const lines = changes.map((change) =>
      i18n.t(`authoring.backup.changes.${change}`, {
        slotNames: formatSlotNames(i18n, plan[change]),
      }),
    );
    const isConfirmed = await dialogs.getState().requestConfirmation({
      title: { key: 'authoring.backup.confirmTitle' },
      message: { key: 'authoring.backup.confirmMessage', values: { changes: lines.join('\n') } },
      confirmLabel: { key: 'authoring.backup.import' },
    });
    if (isConfirmed) await slots.getState().replaceAllSlots(buttonSet);
  }

  return createStore<BackupState>(() => ({
    exportButtons: () => runTransfer(shareBackup, { key: 'authoring.backup.exportFailed' }),
    importButtons: () => runTransfer(importBackup, { key: 'authoring.backup.errors.readFailed' }),
  }));
}

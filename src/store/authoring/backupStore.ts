import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalizedText } from '@/i18n/localizedText';
import type { AppServices } from '@/lib/services';
import {
  getBackupFileName,
  MAX_BACKUP_SIZE_BYTES,
  parseBackup,
  serializeBackup,
  type BackupFailure,
} from '@/lib/slots/backupFile';
import { countSlots, listButtons } from '@/lib/slots/buttons';
import type { SetHeader } from '@/lib/slots/buttonSets';

import type { DialogStore } from '../dialogStore';
import type { MessageStore } from '../messageStore';
import type { ButtonSetStore } from './buttonSetStore';
import { formatSetName } from './setNames';
import { formatSlotName, formatSlotNames } from './slotNames';
import type { SlotStore } from './slotStore';

type TransferKind = 'export' | 'import';

interface BackupState {
  activeTransfer: TransferKind | undefined;
  /** Asks whether to export the current set or all, if there are several. */
  exportButtons: () => Promise<void>;
  importButtons: () => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

interface Dependencies {
  services: Pick<AppServices, 'fileTransfer'>;
  slots: SlotStore;
  buttonSets: ButtonSetStore;
  dialogs: DialogStore;
  messages: MessageStore;
  i18n: I18n;
}

export function createBackupStore(dependencies: Dependencies): BackupStore {
  const { services, slots, buttonSets, dialogs, messages, i18n } = dependencies;
  const { showInfoMessage, showErrorMessage, handleError, dismissMessage } = messages.getState();

  const store = createStore<BackupState>(() => ({
    activeTransfer: undefined,
    exportButtons: () => runTransfer('export', exportBackup),
    importButtons: () => runTransfer('import', importBackup),
  }));

  /** The share sheet and the file picker each reject a second request while they are open. */
  async function runTransfer(kind: TransferKind, transfer: () => Promise<void>): Promise<void> {
    if (store.getState().activeTransfer) return;
    store.setState({ activeTransfer: kind });
    dismissMessage();
    await transfer().catch((error: unknown) =>
      handleError(error, { text: { key: `authoring.backup.failures.${kind}` } }),
    );
    store.setState({ activeTransfer: undefined });
  }

  async function exportBackup(): Promise<void> {
    const { sets, currentSet } = slots.getState();
    const name = formatSetName(i18n.t, currentSet);
    if (sets.length === 1) return shareSets(sets, name);
    const choiceId = await dialogs.getState().showDialog({
      title: { key: 'authoring.backup.exportTitle', values: { name } },
      choices: [
        { id: 'all', label: { key: 'authoring.backup.allSets' } },
        { id: 'current', label: { key: 'authoring.backup.currentSet' } },
      ],
    });
    if (choiceId === 'all') await shareSets(sets, i18n.t('authoring.backup.allSets'));
    if (choiceId === 'current') await shareSets([currentSet], name);
  }

  async function shareSets(headers: SetHeader[], title: string): Promise<void> {
    const sets = await Promise.all(
      headers.map(async (header) => ({
        ...(await slots.getState().readSlots(header.id)),
        name: formatSetName(i18n.t, header),
      })),
    );
    if (sets.flatMap(listButtons).length === 0) {
      return showErrorMessage({ key: 'authoring.backup.nothingToExport' });
    }
    const fileName = getBackupFileName(title, new Date());
    await services.fileTransfer.shareFile(fileName, serializeBackup(sets));

    const slotNames = sets
      .filter(({ unreadableSlots }) => countSlots(unreadableSlots) > 0)
      .map(({ name, unreadableSlots }) => `${formatSlotNames(i18n, unreadableSlots)} (${name})`)
      .join(' / ');
    if (slotNames !== '') {
      showErrorMessage({ key: 'authoring.backup.exportIncomplete', values: { slotNames } });
    }
  }

  async function importBackup(): Promise<void> {
    const file = await services.fileTransfer.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      return showRefusal({ key: 'authoring.backup.errors.tooLarge' });
    }
    const result = parseBackup(await file.readText(), i18n.t('authoring.sets.names.imported'));
    if ('error' in result) return showRefusal(describeFailure(result));

    const buttonCount = result.sets.flatMap(listButtons).length;
    if (buttonCount === 0) return showRefusal({ key: 'authoring.backup.errors.noButtons' });
    if (await buttonSets.getState().importSets(result.sets)) {
      const values = { setCount: result.sets.length, buttonCount };
      showInfoMessage({ key: 'authoring.backup.imported', values });
    }
  }

  /** A dialog, because the author needs the details for as long as it takes to repair the file. */
  function showRefusal(message: LocalizedText): void {
    const title = { key: 'authoring.backup.refusalTitle' } as const;
    void dialogs.getState().showDialog({ title, message, choices: [] });
  }

  function describeFailure({ error: { code, ...details }, setName }: BackupFailure): LocalizedText {
    const slotName = 'kind' in details ? formatSlotName(i18n, details.kind, details.slot) : '';
    const setPrefix = setName === undefined ? '' : `${setName} / `;
    return { key: `authoring.backup.errors.${code}`, values: { ...details, slotName, setPrefix } };
  }

  return store;
}

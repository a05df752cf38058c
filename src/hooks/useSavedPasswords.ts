import { useEffect, useState } from 'react';

import { deleteCredential, listCredentialIps } from '@/lib/robot/naoqi/qi/credentialStorage';

import { useDialogStore, useMessageStore } from './stores/coreStores';
import { useAppServices } from './useAppContext';
import { useIsConnected } from './useIsConnected';

interface SavedPasswords {
  /** The addresses that have a stored password. */
  ips: string[];
  /** Deletes every stored password if the operator confirms. */
  requestDeletion: () => Promise<void>;
}

export function useSavedPasswords(): SavedPasswords {
  const { secureStorage, reporter } = useAppServices();
  const requestConfirmation = useDialogStore((state) => state.requestConfirmation);
  const handleError = useMessageStore((state) => state.handleError);
  const isConnected = useIsConnected();
  const [ips, setIps] = useState<string[]>([]);

  // A connection can store a password.
  useEffect(() => {
    listCredentialIps(secureStorage).then(setIps, reporter.reportError);
  }, [secureStorage, reporter, isConnected]);

  async function deletePasswords(): Promise<void> {
    for (const ip of ips) await deleteCredential(secureStorage, ip);
    setIps([]);
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: { key: 'connect.savedPasswords.forgetPrompt' },
      message: { key: 'connect.savedPasswords.forgetHint' },
      confirmLabel: { key: 'connect.savedPasswords.forget' },
    });
    if (isConfirmed) await deletePasswords().catch(handleError);
  }

  return { ips, requestDeletion };
}

import { z } from 'zod';

import { createSerialQueue } from '@/lib/serialQueue';

import { ignoreRobotError } from '../calls/callResults';
import { readResult } from '../naoqiConnection';
import type { NaoqiServices } from '../naoqiServices';
import { readMemoryValue, writeMemoryText } from '../robotMemory';

/** Holds the robot's own language during an override, for the connection after a lost one. */
const DEFAULT_LANGUAGE_KEY = 'TiltPad/DefaultLanguage';
/** `setLanguage` loads a voice. */
const SET_LANGUAGE_TIMEOUT_MS = 15_000;

/** Changes the language of ALTextToSpeech temporarily, for a `say` without a language argument. */
export interface LanguageOverride {
  /** Runs after the earlier changes. Undefined selects the robot's own language. */
  selectLanguage: (languageName: string | undefined) => Promise<void>;
  /** Whether the robot may be set to another language than its own. */
  isActive: () => boolean;
  /** Takes over an override that an earlier connection could not end. */
  loadEarlierOverride: () => Promise<void>;
  /** Sends the robot's own language before returning, for a connection that is about to close. */
  restoreImmediately: () => void;
}

export function createLanguageOverride({ textToSpeech, memory }: NaoqiServices): LanguageOverride {
  /** Empty unless an override is active. */
  let defaultName = '';
  let pendingChangeCount = 0;
  const enqueue = createSerialQueue();

  async function setLanguage(languageName: string): Promise<void> {
    const call = textToSpeech.startCall('setLanguage', [languageName], SET_LANGUAGE_TIMEOUT_MS);
    await readResult(call, 'setLanguage', z.unknown());
  }

  function saveDefaultName(languageName: string): void {
    defaultName = languageName;
    writeMemoryText(memory, DEFAULT_LANGUAGE_KEY, languageName);
  }

  async function startOverride(languageName: string): Promise<void> {
    const currentName = await textToSpeech.callMethod('getLanguage', [], z.string());
    if (currentName === languageName) return;
    if (defaultName === '') saveDefaultName(currentName);
    await setLanguage(languageName);
  }

  async function endOverride(): Promise<void> {
    if (defaultName === '') return;
    await setLanguage(defaultName);
    saveDefaultName('');
  }

  function queueChange(applyChange: () => Promise<void>): Promise<void> {
    pendingChangeCount += 1;
    return enqueue(applyChange).finally(() => {
      pendingChangeCount -= 1;
    });
  }

  return {
    selectLanguage: (name) => queueChange(() => (name ? startOverride(name) : endOverride())),
    isActive: () => defaultName !== '' || pendingChangeCount > 0,
    async loadEarlierOverride() {
      const savedName = await readMemoryValue(memory, DEFAULT_LANGUAGE_KEY, z.string());
      if (savedName) defaultName = savedName;
    },
    restoreImmediately() {
      if (defaultName === '') return;
      setLanguage(defaultName).catch(ignoreRobotError);
      saveDefaultName('');
    },
  };
}

import { useState } from 'react';

interface UncontrolledText {
  /** Changes when the input must be remounted to show `defaultValue`. */
  inputKey: number;
  defaultValue: string;
  recordTypedText: (text: string) => void;
}

/**
 * Lets an uncontrolled `TextInput` show `value`. Passing typed text back to the input breaks
 * Japanese composition on iOS (react-native#56463), so the input receives only a `value` that was
 * not typed. A new `fontSize` makes the native view reapply `defaultValue`, so it renews that too.
 */
export function useUncontrolledText(value: string, fontSize: number): UncontrolledText {
  const [input, setInput] = useState({ key: 0, defaultValue: value, text: value, fontSize });
  if (value !== input.text || fontSize !== input.fontSize) {
    setInput({ key: input.key + 1, defaultValue: value, text: value, fontSize });
  }
  return {
    inputKey: input.key,
    defaultValue: input.defaultValue,
    recordTypedText: (text) => setInput((current) => ({ ...current, text })),
  };
}

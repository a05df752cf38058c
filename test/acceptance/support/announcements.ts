import { AccessibilityInfo } from 'react-native';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

/** Returns what a screen reader has been told to say during this test. */
export function getAnnouncements() {
  return announce.mock.calls.map(([text]) => text);
}

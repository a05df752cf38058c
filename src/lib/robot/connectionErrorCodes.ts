/** The reasons for which a connection attempt fails. */
export type ConnectionErrorCode =
  | 'unreachable'
  | 'unauthorized'
  | 'unsupportedProtocol'
  | 'unsupportedRobot'
  | 'setupWizardUnfinished';

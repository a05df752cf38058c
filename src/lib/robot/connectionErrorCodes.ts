/** The attempt can succeed only with a password that the operator types. */
export const PASSWORD_ERROR_CODES = [
  'passwordRequired',
  'passwordRefused',
  'certificateChanged',
] as const;

export type PasswordErrorCode = (typeof PASSWORD_ERROR_CODES)[number];

/** The reasons for which a connection attempt fails. */
export type ConnectionErrorCode =
  | PasswordErrorCode
  | 'unreachable'
  | 'unauthorized'
  | 'unsupportedProtocol'
  | 'unsupportedRobot'
  | 'setupWizardUnfinished';

export function isPasswordErrorCode(code: string | undefined): code is PasswordErrorCode {
  return PASSWORD_ERROR_CODES.some((passwordErrorCode) => passwordErrorCode === code);
}

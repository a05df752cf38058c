export const commonTexts = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    on: 'ON',
    off: 'OFF',
    stop: 'STOP',
    loading: 'Loading',
  },
  settingsSections: { robot: 'ROBOT', driving: 'DRIVING', buttons: 'BUTTONS', app: 'APP' },
  crash: {
    title: 'TiltPad hit a problem',
    message: 'A connected robot was told to stop. Your saved buttons are safe.',
    restart: 'Restart',
  },
};

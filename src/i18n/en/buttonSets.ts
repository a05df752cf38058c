export const buttonSetTexts = {
  slots: {
    speech: 'Speech {{slots}}',
    action: 'Action {{slots}}',
    saved: '{{slotName}} saved',
    cleared: '{{slotName}} cleared',
    saveFailed: '{{slotName}} could not be saved. Free some space on the phone and try again.',
    clearFailed: '{{slotName}} could not be cleared. Free some space on the phone and try again.',
    unreadable: 'Could not read {{slotNames}}. The other buttons are not affected.',
  },
  backup: {
    export: 'Export',
    exportDescription: 'Share all 20 slots as a file',
    exportFailed: 'The file could not be shared. Try again.',
    exportIncomplete: 'The file leaves out {{slotNames}}, which could not be read.',
    import: 'Import',
    importDescription: 'Load all 20 slots from a file',
    confirmTitle: 'Import these buttons?',
    confirmMessage: '{{changes}}\nThis cannot be undone.',
    changes: {
      replaced: 'Replaced: {{slotNames}}',
      emptied: 'Emptied: {{slotNames}}',
      added: 'Added: {{slotNames}}',
    },
    imported: 'Buttons imported',
    unchanged: 'This phone already has the same buttons',
    writeFailed: 'The import could not be saved in full. Free some space and import again.',
    errors: {
      readFailed: 'The file could not be opened. Nothing was imported.',
      tooLarge: 'The file is larger than 1 MB. Choose a file exported by TiltPad.',
      invalidEncoding: 'The file is not UTF-8 text. Save it as UTF-8, or export it again.',
      invalidJson: 'The file is not valid JSON. Check its commas and quotes, or export it again.',
      unknownFormat: 'This is not a TiltPad button file: “format” or “version” is not valid.',
      newerVersion: 'The file comes from a newer TiltPad. Update the app to import it.',
      invalidList: 'The file has no “{{field}}” list. Nothing was imported.',
      invalidSlotNumber:
        'Entry {{entryNumber}} of “{{field}}” needs a “slot” from 1 to 10. Nothing was imported.',
      duplicateSlot: '{{slotName}} is in the file twice. Nothing was imported.',
      invalidField: '{{slotName}}: “{{field}}” is missing or not valid. Nothing was imported.',
      invalidPoseField:
        '{{slotName}}, pose {{poseNumber}}: “{{field}}” is missing or not valid. Nothing was imported.',
    },
  },
};

export const sayTexts = {
  say: {
    open: 'Say',
    title: 'Say',
    speak: 'Speak',
    history: 'Recent',
    historyHint: 'What you say appears here. Tap it to say it again.',
    saveToSlot: 'Save as a button: {{text}}',
    savedAs: 'Saved as {{slotName}}',
    noEmptySlot: 'All ten speech buttons are in use. Clear one in Speech Setup.',
  },
};

export const aboutTexts = {
  about: {
    version: 'Version',
    privacy: 'What leaves this phone',
    withoutCrashReports:
      'Commands, speech text and the robot’s password go only to your robot. Exported files go where you share them. Nothing else is sent.',
    withCrashReports:
      'Commands, speech text and the robot’s password go only to your robot. Exported files go where you share them. Crashes and app starts are reported to Google Firebase with the phone model and a random ID, without robot addresses or your texts.',
  },
};

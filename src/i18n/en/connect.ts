export const connectTexts = {
  connect: {
    addressLabel: 'Robot IP address',
    connect: 'Connect',
    recent: 'Recent',
    hint: 'The phone must be on the same Wi-Fi network as the robot.',
    addressHint: 'Pepper says its address when you press its chest button.',
    invalidAddress: 'Enter a valid IPv4 address',
    noWifi: "Connect the phone to the robot's Wi-Fi network",
    mobileData: 'The phone is using mobile data instead of Wi-Fi. Try turning mobile data off.',
    localNetwork: 'TiltPad may need Local Network permission to reach the robot.',
    openSystemSettings: 'Open system settings',
    identity: '{{name}} (NAOqi {{naoqiVersion}})',
    password: {
      title: 'Log in to {{ip}}',
      hint: 'Whoever set the robot up knows its password. This phone will remember it.',
      label: 'Robot password',
      placeholder: 'Password of user "nao"',
      refused: 'Password refused',
      show: 'Show password',
      hide: 'Hide password',
      enter: 'Enter password',
      certificateTitle: 'Is this your robot?',
      certificateWarning:
        'The device at {{ip}} has a different certificate than before. Continue only if the robot was reset or another of your robots now has this address.',
    },
    savedPasswords: {
      title: 'Saved passwords',
      forget: 'Forget',
      forgetPrompt: 'Forget all robot passwords?',
      forgetHint: 'TiltPad will ask for them again when you connect.',
    },
  },
};

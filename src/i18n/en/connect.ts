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
  },
};

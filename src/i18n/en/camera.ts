export const cameraTexts = {
  camera: {
    title: 'Camera',
    frame: 'What the robot sees',
    takenAt: 'Taken at {{time}}',
    pending: 'Fetching the image…',
    refresh: 'Refresh',
    retry: 'Retry',
    unavailable: 'Image unavailable',
  },
  live: {
    button: 'Live',
    picture: 'Live picture',
    lookHint: 'Tap the picture to look there',
    pendingHint: 'Waiting for the picture',
    oldHint: 'Do not steer by this picture',
    old: 'Old picture',
    oldWhileDriving: 'Old picture. Wi-Fi is too slow for Live while driving',
    oldAfterFailure: 'Old picture. Trying again',
  },
};

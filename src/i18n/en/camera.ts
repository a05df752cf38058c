export const cameraTexts = {
  camera: {
    title: 'Camera',
    frame: 'What the robot sees',
    takenAt: 'Taken at {{time}}',
    refresh: 'Refresh',
    retry: 'Retry',
    unavailable: 'Image unavailable',
  },
};

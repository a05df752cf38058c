const NO_INSETS = { left: 0, right: 0, top: 0, bottom: 0 };

export const VIEWPORTS = {
  small: { width: 640, height: 360, insets: NO_INSETS },
  tablet: { width: 1180, height: 820, insets: NO_INSETS },
  phone: { width: 844, height: 390, insets: { left: 47, right: 47, top: 0, bottom: 21 } },
};

/** In milliseconds. */
export const durations = {
  press: 100,
  sheet: 280,
  markerMovement: 600,
  recenter: 350,
  skeletonLoop: 1200,
  noticeVisible: 5000,
  confirmationVisible: 2000,
  reducedMotionFade: 150,
};

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.85;

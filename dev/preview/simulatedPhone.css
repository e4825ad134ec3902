/* A phone's safe-area insets, camera cutout and home indicator. A short screen has a status bar only. */
.has-insets {
  --inset-top: 20px;
  --inset-bottom: 0px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the elements that read it. */
.has-insets [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

@media (min-height: 700px) {
  .has-insets {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  .has-insets body::before,
  .has-insets body::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 10000;
    border-radius: 16px;
    pointer-events: none;
    transform: translateX(-50%);
  }

  .has-insets body::before {
    top: 11px;
    width: 116px;
    height: 32px;
    background: black;
  }

  .has-insets body::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: white;
  }
}

/* Outside macOS, the first system font that React Native Web names becomes Inter, if installed. */
@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 400;
  src: local('Inter-Regular');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 500;
  src: local('Inter-Medium');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 600;
  src: local('Inter-SemiBold');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 700;
  src: local('Inter-Bold');
}

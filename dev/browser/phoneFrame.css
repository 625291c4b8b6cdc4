/* useFrameColors.ts sets the colour variables from the app's theme. */

:root {
  --top-inset: 24px;
  --bottom-inset: 0px;
}

/*
 * A desktop browser resolves env(safe-area-inset-*) to 0, so this rule overrides the padding of the
 * element that SafeAreaProvider measures. The provider truncates the values, and measures its frame
 * again only when they change, which the sub-pixel term makes them do on every resize.
 */
[style*='safe-area-inset'] {
  padding-top: calc(var(--top-inset) + 0.01vw + 0.01vh) !important;
  padding-bottom: var(--bottom-inset) !important;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

body::before,
body::after {
  position: fixed;
  /* Above react-native-web's Modal, which has 9999. */
  z-index: 10000;
  pointer-events: none;
}

/* The status bar. */
body::before {
  content: '9:41';
  top: 0;
  left: 34px;
  color: var(--system-bar-color, transparent);
  font:
    13px / var(--top-inset) Sora_600SemiBold,
    sans-serif;
}

@media (min-height: 760px) {
  :root {
    --top-inset: 47px;
    --bottom-inset: 34px;
  }

  body::before {
    font-size: 15px;
  }

  /* The home indicator. */
  body::after {
    content: '';
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: var(--system-bar-color);
  }
}

/*
 * The document itself becomes the phone: SafeAreaProvider reports the size of the root element, and
 * paint containment confines each Modal, which is a fixed child of the body.
 */
@media (min-width: 600px) {
  :root {
    position: absolute;
    inset: 0;
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: auto;
    background: var(--page-color);
  }

  body {
    contain: paint;
    border-radius: calc(var(--top-inset) - 3px);
    box-shadow:
      0 0 0 8px #000,
      0 0 0 10px var(--bezel-color),
      0 24px 80px var(--shadow-color);
  }
}

/* A popover is in the top layer, which the containment of the body does not clip. */
.frame-sidebar {
  display: flex;
  flex-direction: column;
  width: 300px;
  height: min(844px, 100vh - 32px);
  margin: auto 0;
  padding: 0;
  border: 0;
  background: none;
}

.frame-sidebar[data-side='left'] {
  inset: 0 calc(50% + 235px) 0 auto;
}

.frame-sidebar[data-side='right'] {
  inset: 0 auto 0 calc(50% + 235px);
  justify-content: center;
}

/*
 * A phone keeps a covered screen laid out. The browser's navigator sets `display: none`, under which
 * FlashList measures every row as 0 high and keeps mounting more.
 */
[style*='display: none']:has([data-testid='history-list']) {
  display: flex !important;
  visibility: hidden;
}

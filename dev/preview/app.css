html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no width, and its text fields have no focus outline. */
body:has(> #root) * {
  scrollbar-width: none;
}

body:has(> #root) :is(input, textarea) {
  outline: none;
}

/*
 * A covered screen keeps its layout on a phone. With the browser's `display: none`, FlashList
 * measures each row as 0 high, mounts ever more rows and loses its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

[data-system-bars='notch'] {
  --top-inset: 47px;
  --bottom-inset: 34px;
}

[data-system-bars='statusBar'] {
  --top-inset: 20px;
  --bottom-inset: 0px;
}

/* A page cannot set env(safe-area-inset-*), so this sets the padding that is read from it. */
[data-system-bars] body > [style*='safe-area-inset'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

#system-bars {
  display: none;
}

[data-system-bars] #system-bars {
  display: block;
  position: fixed;
  top: 0;
  left: 34px;
  z-index: 10000;
  font: 14px / var(--top-inset) DMSans-Bold;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

[data-system-bars='notch'] #system-bars::after {
  content: '';
  position: fixed;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#startup-error {
  height: 100%;
  margin: 0;
  padding: 64px 24px;
  background: #ffffff;
  color: #c0322b;
  white-space: pre-wrap;
}

#frame:not([hidden]) {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  background: #dfe7e8;
  --phone-height: min(844px, 100vh - 48px);
}

#phone {
  position: relative;
  padding: 10px;
  border-radius: 54px;
  background: #0e1b22;
  box-shadow: 0 24px 60px rgb(6 41 44 / 25%);
}

#phone iframe {
  display: block;
  width: 390px;
  height: var(--phone-height);
  border: 0;
  background: #06292c;
  clip-path: inset(0 round 44px);
}

/* Without a GPU, Chromium leaves part of the iframe's corners unclipped, so the bezel covers them. */
#phone::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 10px solid #0e1b22;
  border-radius: inherit;
  pointer-events: none;
}

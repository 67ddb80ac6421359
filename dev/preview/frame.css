#frame:not([hidden]) {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  background: #dfe7e8;
  --phone-height: min(844px, 100vh - 48px);
}

#frame iframe {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 10px solid #0e1b22;
  border-radius: 54px;
  background: #06292c;
  box-shadow: 0 24px 60px rgb(6 41 44 / 25%);
}

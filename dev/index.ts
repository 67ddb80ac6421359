import { loadFonts } from './preview/loadFonts';

const MIN_FRAMED_WINDOW_WIDTH = 820;

/** Inside an iframe, window dimensions, modals and sheets are those of the phone. */
function showPhoneFrame(): void {
  document.querySelector('#root')?.remove();
  document.querySelector('#frame')?.removeAttribute('hidden');
  document.querySelector('iframe')?.setAttribute('src', '?systemBars=notch');
}

/** The `systemBars` parameter, `notch` or `statusBar`, selects the insets in `app.css`. */
function simulateSystemBars(): void {
  const systemBars = new URLSearchParams(location.search).get('systemBars');
  if (systemBars) {
    document.documentElement.dataset.systemBars = systemBars;
  }
}

async function openPreview(): Promise<void> {
  await loadFonts();
  if (!window.frameElement && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
    showPhoneFrame();
    return;
  }
  simulateSystemBars();
  const { startApp } = await import('./main');
  await startApp();
}

openPreview().catch(error => {
  const messageElement = document.createElement('pre');
  messageElement.id = 'startup-error';
  messageElement.textContent = error.stack ?? String(error);
  document.body.replaceChildren(messageElement);
});

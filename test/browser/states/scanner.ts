import type { PreviewParameters } from '../../../dev/preview/previewSettings';
import { openScanner, scanSamplePhoto } from '../support/scannerSteps';
import type { ScreenState, StepContext } from '../support/ScreenState';

function pressButton({ page }: StepContext, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function captureWithoutReview(context: StepContext) {
  await openScanner(context);
  await pressButton(context, context.t('scanner.capture'));
}

async function scanAndTypePrice(context: StepContext, text: string) {
  await scanSamplePhoto(context);
  await context.page.getByRole('textbox').last().fill(text);
}

async function scanAndSearch(context: StepContext, query: string) {
  const { page, t } = context;
  await scanSamplePhoto(context);
  await pressButton(context, t('scanner.search.somethingElse'));
  await page.getByLabel(t('scanner.search.label')).fill(query);
}

/** A state that the Scanner reaches by itself, and that shows the text of `getText`. */
function createOpeningState(
  name: string,
  parameters: PreviewParameters,
  getText: (t: StepContext['t']) => string,
): ScreenState {
  return {
    name,
    parameters,
    async runSteps(context) {
      await openScanner(context);
      await context.page.getByText(getText(context.t)).waitFor();
    },
  };
}

export const STATES: ScreenState[] = [
  createOpeningState('viewfinder', { fixture: 'active' }, t =>
    t('scanner.status.ready'),
  ),
  {
    name: 'candidates',
    parameters: { fixture: 'active' },
    runSteps: scanSamplePhoto,
  },
  { name: 'new-badge', runSteps: scanSamplePhoto },
  createOpeningState('permission-denied', { cameraPermission: 'denied' }, t =>
    t('scanner.permissionDenied.title'),
  ),
  {
    name: 'unrecognized',
    parameters: { cameraSource: 'cat' },
    runSteps: scanSamplePhoto,
  },
  {
    name: 'premium-torch',
    parameters: { fixture: 'premium' },
    async runSteps(context) {
      await openScanner(context);
      await pressButton(context, context.t('scanner.torch'));
      await context.page.getByText(context.t('scanner.status.ready')).waitFor();
    },
  },
  createOpeningState('model-loading', { recognizer: 'loadPending' }, t =>
    t('scanner.status.loadingModel'),
  ),
  {
    name: 'recognizing',
    parameters: { recognizer: 'recognitionPending' },
    async runSteps(context) {
      await captureWithoutReview(context);
      await context.page.getByLabel(context.t('scanner.photo')).waitFor();
    },
  },
  {
    name: 'maximum-price',
    parameters: { fixture: 'active' },
    runSteps: context => scanAndTypePrice(context, '1000000000000'),
  },
  {
    name: 'invalid-price',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await scanAndTypePrice(context, '0');
      await pressButton(context, context.t('common.confirm'));
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'replaced-price',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await scanAndTypePrice(context, '89');
      await context.page
        .getByRole('radio', { name: context.t('scanner.tiers.high') })
        .click();
    },
  },
  {
    name: 'discard-dialog',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await scanAndTypePrice(context, '89');
      await pressButton(context, context.t('scanner.retake'));
      await context.page.getByText(context.t('app.discard.message')).waitFor();
    },
  },
  { name: 'search', runSteps: context => scanAndSearch(context, '') },
  { name: 'search-empty', runSteps: context => scanAndSearch(context, 'zzz') },
  {
    name: 'searched-item',
    parameters: { fixture: 'active' },
    async runSteps(context) {
      await scanAndSearch(context, 'gym membership');
      await context.page.getByRole('dialog').getByRole('radio').click();
    },
  },
  {
    name: 'count-error',
    parameters: { fixture: 'active', storage: 'writeError' },
    runSteps: scanSamplePhoto,
  },
  {
    name: 'recognition-error',
    parameters: { recognizer: 'recognitionError' },
    runSteps: scanSamplePhoto,
  },
  {
    name: 'capture-error',
    parameters: { camera: 'captureError' },
    async runSteps(context) {
      await captureWithoutReview(context);
      await context.page
        .getByText(context.t('scanner.captureFailed.title'))
        .waitFor();
    },
  },
  createOpeningState('model-error', { recognizer: 'loadError' }, t =>
    t('scanner.modelFailed.title'),
  ),
  createOpeningState('camera-error', { camera: 'startError' }, t =>
    t('scanner.cameraFailed.title'),
  ),
  createOpeningState('no-camera', { camera: 'noDevice' }, t =>
    t('scanner.noCamera.title'),
  ),
  {
    name: 'permission-request',
    async runSteps(context) {
      await context.page.evaluate(() =>
        window.fakes.camera.settings.setState({ permissionAnswer: 'pending' }),
      );
      await openScanner(context);
      await context.page
        .getByText(context.t('scanner.permissionRequest.title'))
        .waitFor();
    },
  },
  {
    name: 'limit-reached',
    parameters: { fixture: 'scanLimit' },
    async runSteps(context) {
      await openScanner(context);
      await context.page
        .getByRole('heading', { name: context.t('premium.title') })
        .waitFor();
      await pressButton(context, context.t('common.close'));
      await context.page
        .getByText(context.t('scanner.scanLimit.title'))
        .waitFor();
    },
  },
];

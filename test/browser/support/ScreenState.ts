import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewParameters } from '../../../dev/preview/previewSettings';
import type { Language } from '../../../src/domain/Language';

export interface PageContext {
  page: Page;
  /** Translates into the language of the variant under test. */
  t: TFunction;
}

export interface StepContext extends PageContext {
  language: Language;
}

/** One state of one screen. `npm run screenshots` captures it and `screenStates.spec.ts` checks it. */
export interface ScreenState {
  /** Unique within its file, in kebab case. The file's name becomes its prefix. */
  name: string;
  /** The fixture is `onboarded` unless set here. */
  parameters?: PreviewParameters;
  /**
   * Leads from the first screen to the state, and ends by waiting for something that it shows.
   * States share a page, so it must add no route, init script or fake clock.
   */
  runSteps?(context: StepContext): Promise<unknown>;
  /** Text that may end in an ellipsis or be cut off by design, such as a long product name. */
  allowedTruncation?: RegExp;
}

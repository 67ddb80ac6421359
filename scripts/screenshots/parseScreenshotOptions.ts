import { parseArgs } from 'node:util';
import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/Language';
import {
  DEFAULT_VARIANT,
  type Variant,
} from '../../test/browser/support/Variant';

const variantListsSchema = z.object({
  languages: z.array(z.enum(LANGUAGES)),
  themes: z.array(z.enum(['light', 'dark'])),
  widths: z.array(z.literal([320, 390, 430])),
});

/** Reads the command line. `variants` is every combination of the comma-separated lists. */
export function parseScreenshotOptions() {
  const { values } = parseArgs({
    options: {
      states: { type: 'string', default: '' },
      languages: { type: 'string', default: DEFAULT_VARIANT.language },
      themes: { type: 'string', default: DEFAULT_VARIANT.theme },
      widths: { type: 'string', default: String(DEFAULT_VARIANT.width) },
      output: { type: 'string', default: 'build/screenshots' },
    },
  });

  const result = variantListsSchema.safeParse({
    languages: values.languages.split(','),
    themes: values.themes.split(','),
    widths: values.widths.split(',').map(Number),
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }

  const { languages, themes, widths } = result.data;
  const variants: Variant[] = languages.flatMap(language =>
    themes.flatMap(theme => widths.map(width => ({ language, theme, width }))),
  );
  return {
    statePattern: new RegExp(values.states),
    variants,
    outputDirectory: values.output,
  };
}

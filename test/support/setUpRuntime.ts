import { format } from 'node:util';
import { isAllowedWarning } from './isAllowedWarning';

// Hermes lacks these on at least one platform, so code that calls them must fail here too.
const MISSING_HERMES_APIS: [object, string][] = [
  [Intl, 'DisplayNames'],
  [Intl, 'ListFormat'],
  [Intl, 'Locale'],
  [Intl, 'PluralRules'],
  [Intl, 'RelativeTimeFormat'],
  [Intl, 'Segmenter'],
  [Intl.NumberFormat.prototype, 'formatToParts'],
  [Array.prototype, 'toSorted'],
];

for (const [owner, propertyName] of MISSING_HERMES_APIS) {
  Reflect.deleteProperty(owner, propertyName);
}

const unexpectedMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  const message = format(...values);
  if (!isAllowedWarning(message)) {
    unexpectedMessages.push(message);
  }
}

function interceptConsole(): void {
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
}

// Output during imports counts against the file's first test.
interceptConsole();
// A test that expects console output replaces these implementations with its own.
beforeEach(interceptConsole);

afterEach(() => {
  const messages = [...new Set(unexpectedMessages.splice(0))];
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
});

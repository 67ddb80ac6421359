import { createFormatter } from './createFormatter';
import {
  createAmountSchema,
  createHoursSchema,
  createNameSchema,
  createOptionalAmountSchema,
  createOptionalCountSchema,
} from './fieldSchemas';

const formatter = createFormatter('en', 'DE');

function getMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

describe('createAmountSchema', () => {
  const schema = createAmountSchema(formatter, 'EUR');

  it('outputs a number', () => {
    expect(schema.parse('417,26')).toBe(417.26);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter an amount greater than 0.'],
    ['1000000000001', "That's too large. The limit is 1,000,000,000,000."],
    ['1.2345', 'Use at most 2 decimals.'],
    ['1.500', 'Do you mean 1500 or 1.50? Type it that way.'],
    ['$5', 'That looks like another currency. This amount is in EUR.'],
    ['-5', 'Leave out the minus sign.'],
    ['1e5', 'Write the number in full, without an exponent.'],
    ['abc', 'Use digits only, without letters or symbols.'],
    ['1,2,3', 'Check the separators, or write it like 1234.50.'],
  ])('names the cause for "%s"', (text, expected) => {
    expect(getMessage(schema, text)).toBe(expected);
  });
});

describe('createOptionalAmountSchema', () => {
  const schema = createOptionalAmountSchema(formatter, 'EUR');

  it.each([
    [' ', undefined],
    ['0,00', undefined],
    ['900', 900],
  ])('reads "%s" as %s', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it('rejects an invalid amount', () => {
    expect(getMessage(schema, '-5')).toBe('Leave out the minus sign.');
  });
});

describe('createHoursSchema', () => {
  const schema = createHoursSchema(formatter, { min: 1, max: 80 });

  it.each([
    ['1', 1],
    ['37,5', 37.5],
    ['80', 80],
  ])('reads "%s" as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['', '0.9', '80.5', '-3'])('states the range for "%s"', text => {
    expect(getMessage(schema, text)).toBe('Enter between 1 and 80 hours.');
  });

  it('gives an example for text that is not a number', () => {
    expect(getMessage(schema, 'forty')).toBe(
      'Enter the hours as a number, like 7.5.',
    );
  });
});

describe('createOptionalCountSchema', () => {
  const schema = createOptionalCountSchema(formatter);

  it.each([
    ['', undefined],
    ['١٢٠', 120],
    ['1,000', 1000],
  ])('reads "%s" as %s', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['0', '2.5', '1.000', '1000001', 'ten'])('rejects "%s"', text => {
    expect(getMessage(schema, text)).toBe(
      'Enter a whole number from 1 to 1,000,000.',
    );
  });
});

describe('createNameSchema', () => {
  const schema = createNameSchema(formatter);

  it.each([
    ['  ', ''],
    [' Running\n shoes ', 'Running shoes'],
    ['\u202eShoes', 'Shoes'],
    ['👩‍👩‍👧 <b>', '👩‍👩‍👧 <b>'],
  ])('reads %j as %j', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it('counts an emoji as one character', () => {
    expect(schema.safeParse('🎧'.repeat(80)).success).toBe(true);
  });

  it('rejects 81 characters', () => {
    expect(getMessage(schema, 'a'.repeat(81))).toBe(
      'Use at most 80 characters.',
    );
  });
});

import { getChallengeName } from './getChallengeName';

it('returns a brand name unchanged', () => {
  expect(getChallengeName({ name: 'Steam Deck' }, 'ar')).toBe('Steam Deck');
});

it('returns a translated name in the given language', () => {
  const name = { en: 'A home in London', fr: 'Un logement à Londres' };

  expect(getChallengeName({ name }, 'fr')).toBe('Un logement à Londres');
});

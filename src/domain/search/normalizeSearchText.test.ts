import { normalizeSearchText } from './normalizeSearchText';

it.each([
  ['États-Unis', 'etats unis'],
  ['Côte d’Ivoire', "cote d'ivoire"],
  ['Großbritannien', 'GROSSBRITANNIEN'],
  ['İstanbul', 'istanbul'],
  ['Œuf', 'oeuf'],
  ['الإمارات', 'الامارات'],
  ['السعودية', 'السعوديه'],
  ['مِصْـر', 'مصر'],
  ['مقهى', 'مقهي'],
  ['ドイツ', 'どいつ'],
  ['ﾄﾞｲﾂ', 'どいつ'],
  ['ＵＳＤ', ' usd '],
])('treats %s as %s', (text, variant) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(variant));
});

it('distinguishes voiced kana', () => {
  expect(normalizeSearchText('バン')).not.toBe(normalizeSearchText('パン'));
});

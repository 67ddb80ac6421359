import { render, screen } from '@testing-library/react-native';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { LocalizationProvider } from './LocalizationProvider';
import { useFormatter } from './useFormatter';

const Hours = memo(() => (
  <Text>{useTranslation().t('units.quantity.hours', { count: 8.7 })}</Text>
));
const Price = memo(() => <Text>{useFormatter().formatMoney(3.5, 'EUR')}</Text>);

function createTree(language, country, children) {
  return (
    <LocalizationProvider language={language} country={country}>
      {children}
    </LocalizationProvider>
  );
}

it('translates as soon as the language changes', () => {
  render(createTree('en', '', <Hours />));
  screen.rerender(createTree('de', '', <Hours />));

  expect(screen.getByText('8,7 Stunden')).toBeOnTheScreen();
});

it('formats interpolated numbers for a new country', () => {
  render(createTree('ar', 'MA', <Hours />));
  screen.rerender(createTree('ar', 'EG', <Hours />));

  expect(screen.getByText('٨٫٧ ساعة')).toBeOnTheScreen();
});

it('provides the formatter of a new language', () => {
  render(createTree('en', 'DE', <Price />));
  screen.rerender(createTree('de', 'DE', <Price />));

  expect(screen.getByText('3,50 €')).toBeOnTheScreen();
});

it('keeps its children mounted when the language changes', () => {
  const onMount = jest.fn();
  function Child() {
    useEffect(() => onMount(), []);
    return null;
  }

  render(createTree('en', 'DE', <Child />));
  screen.rerender(createTree('ar', 'DE', <Child />));

  expect(onMount).toHaveBeenCalledTimes(1);
});

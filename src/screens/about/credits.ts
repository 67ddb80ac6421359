/** Names and licence identifiers are the same in every language. */
export interface Credit {
  name: string;
  author?: string;
  license?: string;
  url: string;
}

export const CREDITS = {
  model: {
    name: 'EfficientNet-B0',
    author: 'Tan, Le',
    license: 'Apache 2.0',
    url: 'https://arxiv.org/abs/1905.11946',
  },
  priceLevels: {
    name: 'World Bank',
    license: 'CC BY 4.0',
    url: 'https://data.worldbank.org/indicator/PA.NUS.PRVT.PLI',
  },
  rates: { name: 'Frankfurter', url: 'https://frankfurter.dev' },
  rateSnapshot: {
    name: 'currency-api',
    author: 'Fawaz Ahmed',
    license: 'CC0 1.0',
    url: 'https://github.com/fawazahmed0/exchange-api',
  },
  locales: {
    name: 'Unicode CLDR',
    license: 'Unicode License v3',
    url: 'https://cldr.unicode.org',
  },
  latinFont: {
    name: 'DM Sans',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/googlefonts/dm-fonts',
  },
  arabicFont: {
    name: 'IBM Plex Sans Arabic',
    license: 'SIL OFL 1.1',
    url: 'https://github.com/IBM/plex',
  },
  illustrations: {
    name: 'Fluent Emoji',
    author: 'Microsoft',
    license: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  icons: { name: 'Lucide', license: 'ISC', url: 'https://lucide.dev/license' },
} satisfies Record<string, Credit>;

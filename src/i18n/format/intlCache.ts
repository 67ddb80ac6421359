// Hermes builds each Intl instance through the platform's ICU, which costs far more than a format.
function cacheFormats<Options, Format>(
  createFormat: (locale: string, options: Options) => Format,
) {
  const formats = new Map<string, Format>();
  return (locale: string, options: Options): Format => {
    const cacheKey = locale + JSON.stringify(options);
    const format = formats.get(cacheKey) ?? createFormat(locale, options);
    formats.set(cacheKey, format);
    return format;
  };
}

export const getNumberFormat = cacheFormats(
  (locale, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, options),
);

export const getDateTimeFormat = cacheFormats(
  (locale, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options),
);

const FONT_URLS = import.meta.glob<string>('./*.ttf', {
  base: '../../assets/fonts',
  eager: true,
  import: 'default',
});

/** Registers each bundled font under its file name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(FONT_URLS).map(async ([filePath, url]) => {
      const family = filePath.slice('./'.length, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}

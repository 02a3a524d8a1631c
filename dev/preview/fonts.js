const fontUrlsByPath = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each bundled font under its file name, as the phones do. */
export function loadFonts() {
  return Promise.all(
    Object.entries(fontUrlsByPath).map(async ([fontPath, url]) => {
      const family = fontPath.split('/').pop().replace('.ttf', '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}

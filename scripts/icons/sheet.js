// A launcher shows the middle two thirds of the drawing.
const styleFor = ({ink, ground = 'transparent', radius = 0}) => `<style>
  div {position: fixed; inset: 0; border-radius: ${radius}; background: ${ground}}
  svg {display: block; scale: 1.5; color: ${ink}}
</style>`;

/** The icon's drawing, as its `paths` and as a way to `paint` it into a square PNG. */
export async function openSheet(browser, svg) {
  async function show(size, look = {}) {
    const page = await browser.newPage({viewport: {width: size, height: size}});
    await page.setContent(`${styleFor(look)}<div>${svg}</div>`);
    return page;
  }

  const source = await show(108);
  return {
    paths: await source.$$eval('path', paths =>
      paths.map(path => ({
        outline: path.getAttribute('d'),
        opacity: path.getAttribute('opacity') ?? 1,
      })),
    ),
    paint: async (size, look) =>
      (await show(size, look)).screenshot({omitBackground: true}),
  };
}

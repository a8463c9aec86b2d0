import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './fixtures';
import { tour } from './pages/tour';

/** Runs in the page. Only a name or a comment may end in an ellipsis. */
function textsCutOff() {
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !scrollsSideways(text))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const mayShorten =
        getComputedStyle(text).textOverflow === 'ellipsis' && !/\d,\d{3}/.test(text.textContent);
      return (
        left < 0 || right > innerWidth || (!mayShorten && text.scrollWidth > text.clientWidth + 1)
      );
    })
    .map((text) => text.textContent);
}

for (const [sample, locale, colorScheme, width, height] of [
  ['usual', 'en-US', 'light', 390, 844],
  ['extreme', 'ja-JP', 'dark', 320, 568],
] as const) {
  test.describe(`${sample} data, ${locale}, ${colorScheme}, ${width} wide`, () => {
    test.use({ locale, colorScheme, viewport: { width, height } });
    test('no screen breaks a rule of axe, or cuts off a figure', async ({ app, page }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await app.open(`sample=${sample}&ads=shipped`);
      await tour(app, locale, async (place) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            place,
          )
          .toEqual([]);
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(textsCutOff), { message: place })
          .toEqual([]);
      });
    });
  });
}

import { SCHEMES, TAB_SWATCHES, TAB_TINT_ALPHA } from './colors';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function contrast(ink: string, ground: number[]) {
  const [dark, light] = [channels(ink), ground]
    .map((color) => color.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4)))
    .map(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05)
    .sort();
  return light / dark;
}

describe.each(Object.entries(SCHEMES))('in %s', (_, colors) => {
  test.each(TAB_SWATCHES)(
    'text reaches 4.5 on $name, and on the background that it tints',
    (swatch) => {
      const alpha = parseInt(TAB_TINT_ALPHA, 16) / 255;
      const tinted = channels(colors.background).map(
        (c, i) => c * (1 - alpha) + channels(swatch.fill)[i] * alpha,
      );
      for (const ink of ['text', 'muted'] as const) {
        expect(contrast(swatch[ink], channels(swatch.fill))).toBeGreaterThanOrEqual(4.5);
        expect(contrast(colors[ink], tinted)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  const plain = ['text', 'muted', 'accent', 'danger', 'warning'].flatMap((ink) =>
    ['background', 'surface', 'sunken'].map((ground) => [ink, ground]),
  );
  const soft = ['accent', 'danger', 'warning'].map((ink) => [ink, `${ink}Soft`]);
  test.each([...plain, ...soft, ['onMint', 'mint'], ['onInverse', 'inverse'], ['mint', 'inverse']])(
    '%s reaches 4.5 on %s',
    (ink, ground) =>
      expect(contrast(colors[ink], channels(colors[ground]))).toBeGreaterThanOrEqual(4.5),
  );
});

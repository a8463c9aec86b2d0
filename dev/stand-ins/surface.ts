import { Asset } from 'expo-asset';
import { FONT_FILES } from '@/src/constants/fonts';
import { FONT } from '@/src/constants/tokens';
import type { Surface } from '@/src/ports/surface';
import type { Unsubscribe } from '@/src/ports/system';

const BOLD_JAPANESE =
  'local("Noto Sans CJK JP Bold"), local("HiraginoSans-W6"), local("Yu Gothic Bold")';

async function loadFonts(): Promise<void> {
  // A phone falls back to a Japanese face of the same weight by itself.
  for (const family of [FONT.semibold, FONT.bold, FONT.serif]) {
    document.fonts.add(
      new FontFace(family, BOLD_JAPANESE, { unicodeRange: 'U+3000-9FFF, U+FF00-FFEF' }),
    );
  }
  await Promise.all(
    Object.entries(FONT_FILES).map(async ([family, file]) =>
      document.fonts.add(await new FontFace(family, `url("${Asset.fromModule(file).uri}")`).load()),
    ),
  );
}

/** A browser would scroll under a drag, and send a click at the end of a mouse gesture. */
function createTouchClaim(): () => Unsubscribe {
  let claims = 0;
  const block = (event: Event): void => {
    if (claims === 0) return;
    if (event.cancelable) event.preventDefault();
    event.stopPropagation();
  };
  for (const type of ['touchmove', 'click', 'contextmenu']) {
    window.addEventListener(type, block, { capture: true, passive: false });
  }
  return () => {
    claims += 1;
    return () => setTimeout(() => (claims -= 1), 30);
  };
}

/** Escape stands in for Android's Back button. */
function createBackKey(): Surface['onBack'] {
  const handlers = new Set<() => void>();
  window.addEventListener(
    'keydown',
    ({ key }) => key === 'Escape' && [...handlers].at(-1)?.(),
    true,
  );
  return (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  };
}

/** On a phone, `aria-hidden` also keeps the focus out. A browser needs `inert` for that. */
function mirrorHiddenAsInert(): void {
  new MutationObserver((changes) => {
    for (const { target } of changes) {
      if (target instanceof HTMLElement) target.inert = target.ariaHidden === 'true';
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}

export function createBrowserSurface(): Surface {
  mirrorHiddenAsInert();
  return {
    loadFonts,
    // A phone has all its code at hand. Here the rest is fetched before the network can go.
    hideSplash: () =>
      void setTimeout(() => import('@/src/domain/backup').catch(() => undefined), 300),
    loadSkia: async () => (await import('./skia')).loadSkiaWasm(),
    claimTouch: createTouchClaim(),
    onBack: createBackKey(),
    leaveApp: () => undefined,
  };
}

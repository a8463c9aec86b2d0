import { FONT_FILES } from '@/src/constants/fonts';
import type { Surface } from '@/src/ports/surface';
import type { Unsubscribe } from '@/src/ports/system';
import { Asset } from 'expo-asset';

async function loadFonts(): Promise<void> {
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

export function createBrowserSurface(): Surface {
  return {
    loadFonts,
    hideSplash: () => undefined,
    loadSkia: async () => (await import('./skia')).loadSkiaWasm(),
    // A browser allows 16 WebGL contexts, and a list has more rows than that.
    rowCanvasProps: { __destroyWebGLContextAfterRender: true },
    claimTouch: createTouchClaim(),
    onBack: createBackKey(),
    leaveApp: () => undefined,
  };
}

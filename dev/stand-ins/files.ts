import type { Files } from '@/src/ports/files';

const PRINT_FRAME = 'print-frame';

/** A download, the print dialog and a file input. */
export const browserFiles: Files = {
  async share(download, type, content) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
    Object.assign(document.createElement('a'), { href, download }).click();
    URL.revokeObjectURL(href);
  },
  sharePdf: (title, srcdoc) =>
    new Promise((resolve) => {
      document.getElementById(PRINT_FRAME)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: PRINT_FRAME,
        title,
        srcdoc,
        hidden: true,
      });
      frame.onload = (): void => {
        resolve();
        frame.contentWindow?.print();
      };
      document.body.append(frame);
    }),
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
            : null,
        );
      };
      document.body.appendChild(input).click();
    }),
  clearTemporary: async () => undefined,
};

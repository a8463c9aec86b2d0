export function codePointLength(text: string): number {
  return Array.from(text).length;
}

/** Control characters other than the line feed. SQLite would cut text short at a NUL. */
const CONTROLS = /[^\n\x20-\x7e\xa0-\uffff]/g;

/** Replaces a surrogate without its partner, which UTF-8 cannot hold. */
function wellFormed(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (units) =>
    units.length === 2 ? units : '\ufffd',
  );
}

/** Text as it is stored: trimmed, with line breaks as LF and no other control character. */
export function cleanText(text: string): string {
  return wellFormed(text).replace(/\r\n?/g, '\n').replace(CONTROLS, ' ').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\n+/g, ' ');
}

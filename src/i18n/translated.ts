export type Language = 'en' | 'ja';

/** One area's text. The types make the Japanese carry every key of the English. */
export function translated<Text>(en: Text, ja: NoInfer<Text>): Record<Language, Text> {
  return { en, ja };
}

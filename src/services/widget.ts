import type { TFunction } from 'i18next';
import type { Book } from '@/src/domain/book/model';
import { widgetItems } from '@/src/domain/book/widget';
import { createQueue } from '@/src/domain/queue';
import type { HomeScreen, WidgetContent } from '@/src/ports/homeScreen';
import type { BookService } from './book';
import type { Formats } from './formats';

export function widgetContentOf(book: Book, t: TFunction, formats: Formats): WidgetContent {
  return {
    lines: widgetItems(book).map(({ name, amount, currencySymbol }) => ({
      name,
      figure: formats.amount(amount, currencySymbol),
      negative: amount < 0n,
    })),
    emptyText: t('homeScreen.widgetEmpty'),
  };
}

/** Refreshes the widgets after each commit that changes what they show. */
export function keepWidgetsCurrent(
  homeScreen: HomeScreen,
  { state }: BookService,
  t: TFunction,
  formats: Formats,
): void {
  const queue = createQueue();
  let shown = '';
  state.subscribe(({ status, book }) => {
    if (status !== 'ready') return;
    const content = widgetContentOf(book, t, formats);
    if (JSON.stringify(content) === shown) return;
    shown = JSON.stringify(content);
    // A failure here never fails the save. The next commit or return tries again.
    queue(() => homeScreen.showInWidgets(content)).catch(() => (shown = ''));
  });
}

import type { i18n } from 'i18next';
import { sumOf } from '@/src/domain/amounts/sum';
import { statementOfTab, statementsOf } from '@/src/domain/book/statement';
import { countedItems } from '@/src/domain/book/totals';
import { datedName } from '@/src/domain/time';
import type { Ports } from '@/src/ports';
import type { BookService } from '../book';
import type { Formats } from '../formats';
import type { LockService } from '../lock';
import { clipText } from './clip';
import { csvText } from './csv';
import { statementHtml } from './pdf';
import { wordingFor } from './wording';

/** A `tabId` of null exports all tabs. */
export interface ExportingService {
  clip(tabId: string): string;
  sharePdf(tabId: string | null): Promise<void>;
  shareCsv(tabId: string | null, content: 'balances' | 'history'): Promise<void>;
}

export function createExportingService(
  { repository, files, clock }: Ports,
  { state }: BookService,
  { errand }: LockService,
  { t }: i18n,
  formats: Formats,
): ExportingService {
  return {
    clip(tabId) {
      const { book } = state.getState();
      return clipText(statementOfTab(book, tabId), wordingFor(book, t, formats));
    },
    async sharePdf(tabId) {
      const { book } = state.getState();
      const now = clock.now();
      const html = statementHtml(
        statementsOf(book, tabId),
        sumOf(countedItems(book, null)),
        now,
        wordingFor(book, t, formats),
      );
      await errand(() => files.sharePdf(`${datedName('balances', now)}.pdf`, html));
    },
    async shareCsv(tabId, content) {
      const { book } = state.getState();
      const history = content === 'history' ? (await repository.readArchive()).history : null;
      const lines = statementsOf(book, tabId).flatMap((statement) => statement.lines);
      const csv = csvText(lines, history, wordingFor(book, t, formats));
      await errand(() => files.share(`${datedName(content, clock.now())}.csv`, 'text/csv', csv));
    },
  };
}

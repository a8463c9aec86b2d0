import fc from 'fast-check';
import { createMemoryRepository } from '@/dev/stand-ins/memoryRepository';
import { sumOf } from '@/src/domain/amounts/sum';
import { FAVORITES } from '@/src/domain/book/model';
import { countedItems } from '@/src/domain/book/totals';
import { createDevice } from '../support/device';
import type { User } from '../support/user';
import { anyStep, latestOf, play, STEP_NAMES, type Reference } from './userSteps';

function expectAgreement(user: User, ref: Reference) {
  const book = user.read();
  const today = new Date(user.book.state.getState().now);
  const monthEnd = new Date(today.getFullYear(), today.getMonth(), 1).getTime() - 1;
  expect(book.tabs.map((tab) => tab.id).sort()).toEqual([...ref.tabIds].sort());
  expect(book.items.map((item) => [item.id, item.amount, item.monthEndAmount].join())).toEqual(
    ref.items.map(({ id, entries }) =>
      [id, latestOf(entries)!.amount, latestOf(entries, monthEnd)?.amount].join(),
    ),
  );
  for (const scope of [null, FAVORITES, ...ref.tabIds]) {
    let total = 0n;
    for (const item of ref.items) {
      const within = scope === null || (scope === FAVORITES ? item.marked : item.tabId === scope);
      if (within && item.counted && !item.trashed) total += latestOf(item.entries)!.amount;
    }
    expect(String(sumOf(countedItems(book, scope)).amount)).toBe(String(total));
  }
}

/** All that a repository says of the history, read three entries at a time. */
async function historyOf(user: User) {
  const lines = [];
  for (let page; page?.length !== 0;) {
    page = await user.history.listEntries({ afterId: lines.at(-1)?.id, limit: 3 });
    lines.push(...page.map((line) => ({ ...line, seq: 0 })));
  }
  return [lines, await user.history.timelines(user.read().items.map((item) => item.id))];
}

test('after any actions, both repositories agree with a simple reference and with each other', async () => {
  const hoursLater = fc.oneof(fc.constant(0), fc.integer({ min: -200, max: 400 }));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyStep, hoursLater), { minLength: 30, maxLength: 60 }),
      async (steps) => {
        const outcomes = [];
        for (const device of [
          createDevice(),
          createDevice({ repository: createMemoryRepository() }),
        ]) {
          const user = await device.launch();
          const ref: Reference = { tabIds: [], items: [] };
          for (const [step, hours] of steps) {
            device.now += hours * 3_600_000;
            await play(user, ref, step);
            expectAgreement(user, ref);
          }
          device.now = user.book.state.getState().now;
          const relaunched = await device.launch();
          expect(relaunched.read()).toEqual(user.read());
          outcomes.push([relaunched.read(), await historyOf(relaunched)]);
          device.file.dispose();
        }
        expect(outcomes[0]).toEqual(outcomes[1]);
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});

test.each(STEP_NAMES)(
  '%s is one transaction, and failing at any statement changes nothing',
  async (name) => {
    const device = createDevice();
    const user = await device.launch();
    const ref: Reference = { tabIds: [], items: [] };
    let amount = 0n;
    const take = (step: string) =>
      play(user, ref, { name: step, pick: 0, amount: ++amount, daysAgo: 40 });
    for (const step of ['addTab', 'addTab', 'add', 'deleteTab', 'add', 'add', 'update'])
      await take(step);
    const shown = user.read();
    const stored = await user.ports.repository.readArchive();

    for (let failAt = 1; ; failAt += 1) {
      const statements: string[] = [];
      device.file.beforeStatement = (sql) => {
        if (statements.push(sql) === failAt) throw new Error('disk full');
      };
      const outcome = await take(name).then(
        () => 'saved',
        (error) => error.message,
      );
      device.file.beforeStatement = () => {};
      if (statements.length < failAt) {
        expect([
          outcome,
          statements.filter((sql) => sql === 'BEGIN').length,
          statements.at(-1),
        ]).toEqual(['saved', 1, 'COMMIT']);
        return;
      }
      expect(outcome).toBe('disk full');
      expect(user.read()).toBe(shown);
      expect(await user.ports.repository.readArchive()).toEqual(stored);
    }
  },
);

test('actions started together take effect one after another', async () => {
  const user = await createDevice().launch();
  await Promise.all(['A', 'B', 'C'].map((name) => user.add(name, 1)));
  expect([user.read().tabs.length, user.names()]).toEqual([1, ['A', 'B', 'C']]);
});

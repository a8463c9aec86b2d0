import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  text: string;
  action?: { label: string; run: () => void };
}

export interface Question {
  title: string;
  message: string;
  /** Without it, the only button is OK. */
  confirmLabel?: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface NoticesState {
  notice: Notice | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
}

/** What the app tells or asks the user, above whichever screen is open. */
export interface NoticesService {
  state: StoreApi<NoticesState>;
  tell(text: string, action?: Notice['action']): void;
  dismiss(): void;
  ask(question: Question): Promise<boolean>;
}

export function createNoticesService(): NoticesService {
  const state = createStore<NoticesState>(() => ({ notice: null, question: null }));
  return {
    state,
    tell: (text, action) => state.setState({ notice: { text, action } }),
    dismiss: () => state.setState({ notice: null }),
    ask: (question) =>
      new Promise((resolve) => {
        state.getState().question?.answer(false);
        const answer = (confirmed: boolean): void => {
          state.setState({ question: null });
          resolve(confirmed);
        };
        state.setState({ question: { ...question, answer } });
      }),
  };
}

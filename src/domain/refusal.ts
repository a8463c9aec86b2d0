type RefusalReason = 'tabLimit' | 'onlyEntry' | 'gone' | 'presetLimit' | 'widgetLimit' | 'unproved';

/** An action that a rule forbids. The user is shown the reason. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

import { ValidationError, type StringSchema } from 'yup';
import { fitsAnItem, type Cents } from '../amounts/cents';
import type { Instant } from '../time';
import { BackupProblem } from './problem';

/**
 * Turns a value of the file into the app's, or throws. These are plain functions because a yup
 * schema takes seconds over ten years of entries.
 */
export type Reader<T> = (value: unknown) => T;

function insist(holds: boolean, reason: 'badValue' | 'overLimit' = 'badValue'): asserts holds {
  if (!holds) throw new BackupProblem(reason);
}

function readPart<T>(step: string | number, read: Reader<T>, value: unknown): T {
  try {
    return read(value);
  } catch (error) {
    if (!(error instanceof BackupProblem)) throw error;
    const head = typeof step === 'number' ? `[${step}]` : step;
    throw new BackupProblem(error.reason, head + error.place.replace(/^\w/, '.$&'));
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Keys that it does not name are ignored. */
export function recordOf<T>(readers: { [Key in keyof T]: Reader<T[Key]> }): Reader<T> {
  const fields = Object.entries<Reader<unknown>>(readers);
  return (value) => {
    insist(isRecord(value));
    const record: Record<string, unknown> = {};
    for (const [key, read] of fields) record[key] = readPart(key, read, value[key]);
    return record as T;
  };
}

export function listOf<T>(read: Reader<T>, most = Infinity): Reader<T[]> {
  return (value) => {
    insist(Array.isArray(value));
    insist(value.length <= most, 'overLimit');
    return value.map((each, index) => readPart(index, read, each));
  };
}

export function oneOf<const T>(values: readonly T[]): Reader<T> {
  return (value) => {
    insist(values.includes(value as T));
    return value as T;
  };
}

/** The value `other` stands for itself, and any else is read. */
export function either<const Other, T>(other: Other, read: Reader<T>): Reader<Other | T> {
  return (value) => (value === other ? other : read(value));
}

export function orDefault<T>(fallback: T, read: Reader<T>): Reader<T> {
  return (value) => (value === undefined ? fallback : read(value));
}

export function wholeNumber(least: number, most: number): Reader<number> {
  return (value) => {
    insist(typeof value === 'number' && Number.isInteger(value));
    insist(value >= least && value <= most, 'overLimit');
    return value;
  };
}

export const readFlag = oneOf([true, false]);

export const readId: Reader<string> = (value) => {
  insist(typeof value === 'string' && /^[ -~]{1,100}$/.test(value));
  return value;
};

/** Holds a text to the rule of its form. Comments repeat, so each is checked once. */
export function textBy(rule: StringSchema<string>): Reader<string> {
  const checked = new Map<string, string>();
  return (value) => {
    insist(typeof value === 'string');
    try {
      if (!checked.has(value)) checked.set(value, rule.validateSync(value));
    } catch (error) {
      insist(
        false,
        error instanceof ValidationError && error.message === 'tooLong' ? 'overLimit' : 'badValue',
      );
    }
    return checked.get(value) ?? '';
  };
}

/** A number is read by its shortest spelling, which is exact for an amount's 14 digits. */
export const readAmount: Reader<Cents> = (value) => {
  insist(typeof value === 'string' || typeof value === 'number');
  const [, whole, fraction = ''] = /^(-?\d{1,20})(?:\.(\d\d?)0{0,20})?$/.exec(String(value)) ?? [];
  insist(whole !== undefined);
  const cents = BigInt(whole + fraction.padEnd(2, '0'));
  insist(fitsAnItem(cents), 'overLimit');
  return cents;
};

const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:?\d\d)$/;
const EARLIEST = Date.UTC(1969, 11, 31);
const LATEST = Date.UTC(9999, 11, 31);

export const readInstant: Reader<Instant> = (value) => {
  insist(typeof value === 'string' && ISO_TIME.test(value));
  const instant = Date.parse(value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'));
  const day = Number(value.slice(8, 10));
  // `Date.parse` would roll 30 February into March.
  insist(
    !Number.isNaN(instant) && (day <= 28 || new Date(value.slice(0, 10)).getUTCDate() === day),
  );
  insist(instant >= EARLIEST && instant <= LATEST, 'overLimit');
  return instant;
};

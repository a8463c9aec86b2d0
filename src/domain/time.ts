import dayjs from 'dayjs';

/** Milliseconds since 1970 UTC. Days and months are those of the device's zone. */
export type Instant = number;

export function lastMonthEnd(now: Instant): Instant {
  return dayjs(now).startOf('month').valueOf() - 1;
}

export function dayEnd(at: Instant): Instant {
  return dayjs(at).endOf('day').valueOf();
}

export function noonOf(at: Instant): Instant {
  return dayjs(at).startOf('day').hour(12).valueOf();
}

/** Noon on the last day of each of the months before this one, latest first. */
export function pastMonthEnds(now: Instant, length: number): Instant[] {
  return Array.from({ length }, (_, back) =>
    noonOf(lastMonthEnd(dayjs(now).subtract(back, 'month').valueOf())),
  );
}

export function isOverAMonthOld(at: Instant, now: Instant): boolean {
  return dayjs(at).add(1, 'month').isBefore(now);
}

/** The same time of day, on another day. */
export function movedToDay(at: Instant, day: Instant): Instant {
  const target = dayjs(day);
  return new Date(at).setFullYear(target.year(), target.month(), target.date());
}

/** A month as rows of seven days, each given as its noon. Null pads the first and last row. */
export function weeksOf(month: Instant, firstWeekday: number): (Instant | null)[][] {
  const first = dayjs(month).startOf('month').hour(12);
  const lead = (first.day() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + first.daysInMonth()) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, column) => {
      const date = week * 7 + column - lead + 1;
      return date < 1 || date > first.daysInMonth() ? null : first.date(date).valueOf();
    }),
  );
}

/** A file's name without its ending, such as `aridaka-backup-2027-01-07-0930`. */
export function datedName(content: string, now: Instant): string {
  return `aridaka-${content}-${dayjs(now).format('YYYY-MM-DD-HHmm')}`;
}

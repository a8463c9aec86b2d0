/** Sets the device's zone until the test ends. Each test starts in Tokyo. */
export function inZone(zone: string) {
  (globalThis as unknown as { setTimeZone(zone: string): void }).setTimeZone(zone);
}

/** The instant of a local time such as `2026-01-10 09:30`. A bare date is its noon. */
export function local(text: string) {
  const [day, time = '12:00'] = text.split(' ');
  return new Date(`${day}T${time}`).getTime();
}

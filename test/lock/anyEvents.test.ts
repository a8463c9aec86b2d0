import fc from 'fast-check';
import { MINUTE, SECOND, showsMain, withPasscode } from './lockedDevice';

const anyEvent = fc.record({
  kind: fc.constantFrom(
    'code',
    'code',
    'biometrics',
    'newCode',
    'keepLogin',
    'cancel',
    'away',
    'relaunch',
    'wait',
    'setClock',
    'restart',
  ),
  code: fc.constantFrom('1234', '5678', '0000', '0000'),
  purpose: fc.constantFrom('login', 'change'),
  answer: fc.constantFrom('passed', 'failed', 'cancelled', 'lockedOut', 'unavailable'),
  minutes: fc.constantFrom(0, 5, 60),
  ms: fc.constantFrom(0, SECOND, 30 * SECOND, 4 * MINUTE, 90 * MINUTE),
  backwards: fc.boolean(),
});

test('no events reach Main without the right code, a passed check or a live login', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyEvent, { maxLength: 40, size: 'max' }), async (events) => {
      let { device, user } = await withPasscode(5);
      const known = { code: '1234', keep: 5, permit: false, mayShow: true };
      let login = { now: device.now, uptime: device.uptime };

      function proved(purpose: string) {
        if (purpose === 'change') return void (known.permit = true);
        known.mayShow = true;
        login = { now: device.now, uptime: device.uptime };
      }
      function arrived() {
        const gaps = [device.now - login.now, device.uptime - login.uptime];
        known.permit = false;
        known.mayShow &&= gaps.every((gap) => gap >= 0 && gap < known.keep * MINUTE);
      }
      const took = (change: Promise<void>) =>
        change.then(
          () => true,
          () => false,
        );

      for (const { kind, code, purpose, answer, minutes, ms, backwards } of events) {
        if (kind === 'code' && (await user.lock.checkCode(code, purpose)) === 'passed') {
          expect(code).toBe(known.code);
          proved(purpose);
        } else if (kind === 'biometrics') {
          device.lock.onPrompt = async () => answer;
          await user.lock.checkBiometrics(purpose);
          if (answer === 'passed') proved(purpose);
        } else if (kind === 'newCode' && (await took(user.lock.setCode(code)))) {
          expect(known.permit).toBe(true);
          Object.assign(known, { code, permit: false });
          proved('login');
        } else if (kind === 'keepLogin' && (await took(user.lock.setKeepLogin(minutes)))) {
          expect(known.permit || minutes <= known.keep).toBe(true);
          Object.assign(known, { keep: minutes, permit: false });
        } else if (kind === 'cancel') {
          await user.lock.endPermit();
          known.permit = false;
        } else if (kind === 'away') {
          await device.stepAway(ms);
          arrived();
        } else if (kind === 'relaunch' || kind === 'restart') {
          if (kind === 'restart') device.uptime = 20 * SECOND;
          user = await device.launch();
          arrived();
        } else if (kind === 'wait') device.wait(ms);
        else if (kind === 'setClock') device.now += backwards ? -ms : ms;

        expect(showsMain(user)).toBe(known.mayShow);
        expect(await user.lock.secondsBlocked()).toBeLessThanOrEqual(30);
      }
      device.file.dispose();
    }),
    { seed: 41, numRuns: 300 },
  );
});

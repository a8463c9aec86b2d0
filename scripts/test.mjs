// Runs Jest, then Playwright on a fresh web build, and ends with one count of both.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'aridaka-test-'));
const report = path.join(folder, 'report.json');
const total = { passed: 0, failed: 0 };

/** A command that fails without a failed test, as a broken build does, counts as one failure. */
function run(command, count) {
  rmSync(report, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  const [passed, failed] = existsSync(report)
    ? count(JSON.parse(readFileSync(report, 'utf8')))
    : [0, 0];
  total.passed += passed;
  total.failed += Math.max(failed, status === 0 ? 0 : 1);
}

run(`npx jest --json --outputFile "${report}"`, (jest) => [
  jest.numPassedTests,
  jest.numFailedTests,
]);
run('npm run build:web && npx playwright test --reporter list,json', ({ stats }) => [
  stats.expected,
  stats.unexpected,
]);
rmSync(folder, { recursive: true });

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;

// Builds both phone bundles, and fails if either holds a file from dev/ or the tests.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npm run expo -- export --platform ios --platform android --source-maps ${bytecode}`, {
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const folder = `dist/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
  const own = sources.filter((file) => /^\/(src|modules)\//.test(file));
  const strays = sources.filter((file) => /^\/(dev|test|e2e|bench)\//.test(file));
  console.log(
    `${platform}: ${own.length} files of the app, and ${strays.join(', ') || 'none'} that must not ship`,
  );
  if (own.length === 0 || strays.length > 0) process.exitCode = 1;
}

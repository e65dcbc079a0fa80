// Usage: node scripts/run-python.mts DIRECTORY MODULE [ARGUMENT...]
// Runs MODULE in DIRECTORY with the server's virtual environment.
import { spawnSync } from 'node:child_process';

import { findPython } from './prerequisites.mts';

const [directory, ...moduleArguments] = process.argv.slice(2);
const { status } = spawnSync(findPython(), ['-m', ...moduleArguments], {
  cwd: directory,
  stdio: 'inherit',
});
process.exit(status ?? 1);

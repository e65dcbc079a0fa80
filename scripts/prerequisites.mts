import { accessSync, constants, existsSync } from 'node:fs';
import path from 'node:path';

/** The repository root: every npm script runs there. */
export const rootDirectory = process.cwd();
export const serverDirectory = path.join(rootDirectory, 'server');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isExecutable(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findPython(): string {
  const python = path.join(serverDirectory, '.venv', 'bin', 'python');
  if (existsSync(python)) return python;
  return exitWithMessage(
    "The server's packages are missing. Run: python3 -m venv server/.venv && " +
      'server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
}

export function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find(isExecutable) ??
    exitWithMessage('Chromium is missing. Install it, or set CHROMIUM_PATH to its executable.')
  );
}

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH`);
  return executablePath;
}

export function getLaunchOptions(extraArgs: string[] = []): { executablePath: string; args: string[] } {
  return { executablePath: findChromium(), args: ['--disable-quic', ...extraArgs] };
}

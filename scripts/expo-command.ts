import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';

interface CommandOptions {
  projectDirectory?: string;
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Keeps Expo CLI from opening DevTools and from advertising itself on the network. */
export const HEADLESS_ENVIRONMENT = { EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(commandArguments: string[], options: CommandOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: options.projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.environment },
    stdio: options.stdio ?? 'inherit',
  });
}

export async function runExpo(commandArguments: string[], options: CommandOptions = {}): Promise<void> {
  const child = spawnExpo(commandArguments, {
    ...options,
    environment: { ...HEADLESS_ENVIRONMENT, ...options.environment },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${commandArguments.join(' ')} exited with code ${exitCode}`);
}

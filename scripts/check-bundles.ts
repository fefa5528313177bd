import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expo-command';

const OUTPUT_DIRECTORY = 'dist';
const MAX_TOTAL_BYTES = 5_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__|sqlite-wasm|better-sqlite3/;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function sumFileSizes(filePaths: string[]): number {
  return [...new Set(filePaths)].reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/src/app/editor.tsx'), `${platform} source map does not list the app's routes`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.equal(developmentSources.length, 0, `${platform} bundle contains ${developmentSources.join(', ')}`);

  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `${platform}: ${formatMegabytes(totalBytes)} (bytecode ${formatMegabytes(bytecodeBytes)}, assets ${formatMegabytes(assetBytes)})`,
  );
  assert.ok(
    totalBytes <= MAX_TOTAL_BYTES,
    `${platform} totalBytes ${totalBytes} exceeds MAX_TOTAL_BYTES ${MAX_TOTAL_BYTES}`,
  );
}

async function checkBundles(): Promise<void> {
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
  for (const platform of ['android', 'ios']) checkPlatform(platform, fileMetadata[platform]);
}

void checkBundles();

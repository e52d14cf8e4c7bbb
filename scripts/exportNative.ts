// Bundles the production entry for iOS and Android into dist/. Arguments go to `expo export`.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const NON_PRODUCTION_MODULE = /^\/?(dev|e2e|__tests__|server)\//;

type PlatformExport = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<'ios' | 'android', PlatformExport> };

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function listNonProductionModules({ bundle }: PlatformExport) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  return sources.filter((source) => NON_PRODUCTION_MODULE.test(source));
}

function getSizeInMegabytes({ bundle, assets }: PlatformExport) {
  const fileNames = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const sizes = [...fileNames].map((name) => statSync(path.join(OUTPUT_DIRECTORY, name)).size);
  return sizes.reduce((total, size) => total + size) / 1e6;
}

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--source-maps', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  console.log(`${platform}: ${getSizeInMegabytes(platformExport).toFixed(2)} MB with assets`);

  const modules = listNonProductionModules(platformExport);
  if (modules.length > 0) {
    console.error(`The ${platform} bundle contains non-production modules: ${modules.join(', ')}`);
    process.exitCode = 1;
  }
}

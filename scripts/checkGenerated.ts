// Regenerates the committed generated files and fails if any differs from its committed version.
import { execSync } from 'node:child_process';

const GENERATED_PATHS = ['server/openapi.json', 'lib/api/schema.d.ts', 'server/migrations'];

execSync('npm run generate:api', { stdio: 'inherit' });
execSync('npm run --prefix server generate:migration', { stdio: 'inherit' });

const changes = execSync(`git status --porcelain -- ${GENERATED_PATHS.join(' ')}`).toString();
if (changes) {
  console.error(`These generated files were out of date. Review and commit them:\n${changes}`);
  process.exitCode = 1;
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(name: string, content: string): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'turna-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, name);
  await writeFile(path, content);
  return path;
}

/** The same cells as Turkish Excel saves them. `csv` must have no quoted cell. */
export function toTurkishExcel(csv: string): string {
  const [header = '', ...rows] = csv.replaceAll(',', ';').split('\n');
  const dataRows = rows.map((row) => row.replace(/(?<=;\d+)\.(?=\d+(;|$))/g, ','));
  return `\uFEFF${[header.toLocaleUpperCase('tr'), '', ...dataRows, ';;'].join('\r\n')}\r\n`;
}

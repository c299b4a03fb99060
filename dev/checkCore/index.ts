import {readFile} from 'node:fs/promises';
import {checkCore} from './checks';

async function main(file: string | undefined) {
  if (!file) {
    throw new Error('Name a settings file: see docs/core-banking.md.');
  }
  const target: unknown = JSON.parse(await readFile(file, 'utf8'));
  for await (const finding of checkCore(target, fetch)) {
    console.log(finding);
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

// Installs the dependencies where they are missing or stale. It is JavaScript, as it runs first.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed-lock';
const lock = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lock) {
  console.log('Installing dependencies. The first time takes a few minutes.');
  execSync(`npm ${existsSync('node_modules') ? 'install' : 'ci'} --include=dev`, {
    stdio: 'inherit',
  });
  writeFileSync(STAMP, lock);
}

import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT } from './run.mjs';

const NOT_SHIPPED = /\.test\.|(^|[\\/])testing([\\/]|$)/;

function filesIn(path) {
  if (!existsSync(path) || NOT_SHIPPED.test(relative(ROOT, path))) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Calls `make` unless `output` exists and `stamp` records the present contents of `inputs`. */
export async function whenStale({ inputs, output, stamp }, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stampFile = join(ROOT, stamp);
  const isBuilt = existsSync(join(ROOT, output)) && existsSync(stampFile);
  if (isBuilt && readFileSync(stampFile, 'utf8') === digest) return;
  await make();
  writeFileSync(stampFile, digest);
}

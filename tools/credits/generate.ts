import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { collectPackageCredits } from './package-credits.ts';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../packages/domain/src/legal/package-credits.json');

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectPackageCredits(), null, 2)}\n`);

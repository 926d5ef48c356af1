import { buildSync } from 'esbuild';

import { dependencies } from '../package.json';

const [outputDirectory = 'dist'] = process.argv.slice(2);

buildSync({
  entryPoints: { main: 'src/main.ts', timetableWorker: 'src/timetable/timetableWorker.ts' },
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: [
    './timetableWorker',
    // The domain package is TypeScript source, so it alone is inlined.
    ...Object.keys(dependencies).filter((name) => name !== '@departure-tracker/domain'),
  ],
});

import { plural } from '@/domain/common/format';
import { openContext } from './context';
import { checkSummaries, ensureSummaries, rebuildSummaries } from './services/clock/rebuilding';
import { readSettings } from './settings';

/** `attendance check` */
export async function checkDays({ repair }: { repair?: boolean }): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await ensureSummaries(context);
    if (repair) console.log(`Rebuilt ${plural(await rebuildSummaries(context), 'day')}.`);
    let differing = 0;
    for await (const line of checkSummaries(context)) {
      console.log(line);
      differing++;
    }
    if (differing === 0) return console.log('Every day agrees with its facts.');
    console.log(`Found ${plural(differing, 'day')} to mend with: attendance check --repair`);
    process.exitCode = 1;
  } finally {
    await context.store.close();
  }
}

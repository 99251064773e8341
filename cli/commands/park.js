import { describeProblem, ParkError } from '../../park/problems.js';
import { SetupError } from '../../server/lib/errors.js';

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function printWarnings(warnings) {
  if (warnings.length === 0) return;
  console.log(`${counted(warnings.length, 'warning')}:`);
  for (const warning of warnings) console.log(`  ${describeProblem(warning)}`);
}

function summaryOf({ settings, places, map, files }) {
  const photos = [...files.keys()].filter((name) => name.startsWith('photos/'));
  const parts = [
    counted(places.length, 'place'),
    counted(photos.length, 'photo'),
    counted(settings.products.length, 'product'),
    counted(settings.shows.length, 'show schedule'),
    counted(settings.news.length, 'news item'),
  ];
  return `${settings.name} is ready: ${parts.join(', ')} and ${map ? 'a' : 'no'} map.`;
}

async function check(dir) {
  const { loadPark } = await import('../../park/loadPark.js');
  try {
    const park = await loadPark(dir);
    printWarnings(park.warnings);
    console.log(summaryOf(park));
  } catch (error) {
    if (!(error instanceof ParkError)) throw error;
    printWarnings(error.warnings);
    throw new SetupError(error.message);
  }
}

export default (program) =>
  program
    .command('park')
    .description('work with a park folder')
    .command('check')
    .argument('<dir>', 'the park folder')
    .description('list every problem in a park folder, by file and row')
    .action(check);

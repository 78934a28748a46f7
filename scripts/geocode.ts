/** Prints the address search results, best first, with the app's own code. */
import { parseArgs } from 'node:util';
import { createBundledGeocoder } from '../src/services/geocoding/createBundledGeocoder';
import { reportError } from './support/reportError';

const USAGE = 'Usage: npm run geocode -- [--json] TEXT';

async function printMatches(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const matches = await createBundledGeocoder().search(positionals.join(' '));
  if (values.json) {
    console.log(JSON.stringify(matches.map(({ address, lat, lng }) => ({ address, lat, lng }))));
    return;
  }
  const lines = matches.map(
    ({ address, lat, lng }) =>
      `${lat.toFixed(3).padStart(7)} ${lng.toFixed(3).padStart(8)}  ${address}`,
  );
  console.log(lines.join('\n') || 'No match. Include a beach, a town or a US ZIP code.');
}

printMatches().catch(reportError);

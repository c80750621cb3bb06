import { createPublicDataClient } from '../src/api/mlit/publicDataClient';
import { createListingClient } from '../src/api/suumo/listingClient';
import { extractListingUrl } from '../src/domain/listing/listingUrl';
import { runLiveChecks } from './live/liveChecks';

const USAGE =
  'Usage: MLIT_API_KEY=<key> npm run verify:live -- <URL of a used-condominium listing on suumo.jp>';

async function verifyLive(): Promise<number> {
  const apiKey = process.env.MLIT_API_KEY;
  const listingUrl = extractListingUrl(process.argv[2] ?? '');
  if (!apiKey || listingUrl === null) {
    console.error(apiKey ? 'The listing URL is missing or unsupported.' : 'MLIT_API_KEY is not set.');
    console.error(USAGE);
    return 2;
  }

  const results = await runLiveChecks({
    publicDataClient: createPublicDataClient(),
    listingClient: createListingClient(),
    apiKey,
    listingUrl,
    today: new Date(),
  });
  for (const { name, isPassed, detail } of results)
    console.log(`${isPassed ? 'pass' : 'FAIL'} ${name}: ${detail}`);
  const failureCount = results.filter((result) => !result.isPassed).length;
  console.log(JSON.stringify({ checkCount: results.length, failureCount }));
  return failureCount === 0 ? 0 : 1;
}

void verifyLive().then((exitCode) => {
  process.exitCode = exitCode;
});

import fc from 'fast-check';
import { createBundledGeocoder } from '../../../src/services/geocoding/createBundledGeocoder';
import { computeDistanceKm } from '../../../src/utils/geo';

const geocoder = createBundledGeocoder();

async function searchAddresses(text: string) {
  return (await geocoder.search(text)).map(match => match.address);
}

/** Each row is the typed text and the expected first address. */
function testFirstAddress(title: string, rows: [string, string][]) {
  test.each(rows)(`${title}: %s`, async (text, expectedAddress) => {
    expect((await searchAddresses(text))[0]).toBe(expectedAddress);
  });
}

testFirstAddress('keeps the typed street', [
  ['4100 Harbor Dr, Venice, FL 34285', '4100 Harbor Dr, Venice, FL 34285'],
  [
    '3500 N Ocean Blvd #1204, North Myrtle Beach, SC',
    '3500 N Ocean Blvd #1204, North Myrtle Beach, SC',
  ],
  ['12345 Gulf Blvd, Treasure Island, FL', '12345 Gulf Blvd, Treasure Island, FL'],
  ['8570 Manasota Key Rd Englewood FL', '8570 Manasota Key Rd, Englewood, FL'],
  ['101 Center St Folly Beach', '101 Center St, Folly Beach, SC'],
  ['Caspersen Beach, 4100 Harbor Dr, Venice, FL', 'Caspersen Beach, 4100 Harbor Dr, Venice, FL'],
]);

testFirstAddress('ignores case, commas and spaces', [
  ['4100 harbor dr venice fl', '4100 Harbor Dr, Venice, FL'],
  [' 4100  HARBOR   DR ,, VENICE , FL ', '4100 Harbor Dr, Venice, FL'],
  ['4100 Harbor Dr\nVenice, FL', '4100 Harbor Dr, Venice, FL'],
  ['walton on the naze', 'Walton-on-the-Naze, Essex, UK'],
]);

testFirstAddress('ignores accents and apostrophes', [
  ['Tromso', 'Tromsø, Norway'],
  ['Cádiz', 'Cadiz, Andalusia, Spain'],
  ['sullivans island', "Sullivan's Island, SC"],
  ['Mickler’s Landing', "Mickler's Landing, Ponte Vedra Beach, FL"],
]);

testFirstAddress('reads abbreviations', [
  ['st augustine', 'Saint Augustine, FL'],
  ['Saint Petersburg, Florida', 'St. Petersburg, FL'],
  ['ft myers beach', 'Fort Myers Beach, FL'],
  ['Mt. Pleasant, S.C., U.S.A.', 'Mount Pleasant, SC'],
  ['Mystic CT', 'Mystic, CT'],
]);

testFirstAddress('reads states, counties and countries', [
  ['venice florida', 'Venice, FL'],
  ['Venice Italy', 'Venice, Veneto, Italy'],
  ['portland or', 'Portland, OR'],
  ['Atlantic Beach, Carteret County', 'Atlantic Beach, NC'],
  ['Felton GA', 'Felton, GA'],
  ['Westfield New York', 'Westfield, NY'],
  ['9 Broadway Washington District of Columbia', '9 Broadway, Washington, DC'],
  ['Midland PA', 'Midland, PA'],
  ['Russell NY', 'Russell, NY'],
  ['Kennington, Greater London', 'Kennington, Greater London, UK'],
  ['Bournemouth, Dorset', 'Bournemouth, UK'],
  ['Tramore, Co. Waterford', 'Tramore, Waterford, Ireland'],
  ['100 Main St, Washington, NC', '100 Main St, Washington, NC'],
]);

testFirstAddress('reads ZIP codes', [
  ['34285', 'Venice, FL 34285'],
  ['02554-1234', 'Nantucket, MA 02554-1234'],
  ['4100 Harbor Dr, FL 34285, USA', '4100 Harbor Dr, Venice, FL 34285'],
  ['Bristol 02809', 'Bristol, RI 02809'],
  ['venice fl34285', 'Venice, FL 34285'],
]);

testFirstAddress('keeps foreign postcodes', [
  ['12 central parade herne bay ct6 5jn', '12 Central Parade, Herne Bay, Kent CT6 5JN, UK'],
  ['Strandweg 1, 2586 JK Den Haag', 'Strandweg 1, 2586 JK Den Haag, South Holland, Netherlands'],
  ['Beach Rd, Beaumaris VIC 3193', 'Beach Rd, Beaumaris, VIC 3193, Australia'],
  ['1 High St, Perth PH1 5JS', '1 High St, Perth PH1 5JS, UK'],
  ['Villers sur Mer 14640', '14640 Villers-sur-Mer, Normandy, France'],
]);

testFirstAddress('completes unfinished text', [
  ['calvert cliffs', 'Calvert Cliffs State Park, Lusby, MD'],
  ['fernandina fl', 'Fernandina Beach, FL'],
  ['st aug', 'Saint Augustine, FL'],
  ['4100 Harbor Dr, Ven', '4100 Harbor Dr, Venice, FL'],
  ['folly beach south c', 'Folly Beach, SC'],
]);

testFirstAddress('reads a town after an unlisted spot', [
  ['Lido Beach Sarasota', 'Lido Beach, Sarasota, FL'],
  ['Sunset Beach Treasure Island', 'Sunset Beach, Treasure Island, FL'],
  ['north jetty nokomis', 'North Jetty, Nokomis, FL'],
]);

testFirstAddress('finds a listed beach by a town that the sources lack', [
  ['caldera chile', 'Bahía Inglesa, Caldera, Atacama, Chile'],
]);

test('ranks a coastal town above a larger inland namesake', async () => {
  const addresses = await searchAddresses('Lancaster');

  expect(addresses.indexOf('Lancaster, Lancashire, UK')).toBe(0);
  expect(addresses).toContain('Lancaster, CA');
});

test('positions a suburb that is followed by its city at the suburb', async () => {
  const [match] = await geocoder.search('2/15 Beach Road, Beaumaris, Melbourne, Victoria');

  expect(computeDistanceKm(match, { lat: -37.985, lng: 145.034 })).toBeLessThan(1);
});

test('positions an address in a large city at its ZIP code', async () => {
  const [match] = await geocoder.search('9500 Heckscher Dr, Jacksonville, FL 32226');

  expect(computeDistanceKm(match, { lat: 30.474, lng: -81.545 })).toBeLessThan(1);
});

test.each([
  ['nothing', '  '],
  ['an unknown name', 'xyzzy'],
  ['a street without a town', '4100 Harbor Dr'],
  ['an unfinished street', '4100 Harbor'],
  ['an unknown town in a state that has a namesake town', '123 Ocean Dr, Nowhereville, Florida'],
  ["an unknown name that ends in a small town's name", 'Bald Head Island'],
  ['a street that looks like a Dutch postcode', 'Venice, 4100 Harbor Dr'],
  ['a town in the wrong state', 'Wilmington South Carolina'],
])('finds no match for %s', async (_, text) => {
  expect(await geocoder.search(text)).toEqual([]);
});

test('any street in front of a town and its state is kept', async () => {
  const streets = fc
    .tuple(
      fc.integer({ min: 1, max: 99_999 }),
      fc.constantFrom('Ocean', 'Atlantic', 'Virginia', 'Miami', 'St Johns', 'Folly Beach', 'W 5th'),
      fc.constantFrom('Dr', 'St', 'Ct', 'Ave N', 'Boulevard', 'Way Apt 4B', 'Rd, Unit 12'),
    )
    .map(parts => parts.join(' '));
  const towns = fc.constantFrom('Englewood, FL', 'Lusby, MD', 'Oak Island, NC', 'Capitola, CA');

  await fc.assert(
    fc.asyncProperty(streets, towns, async (street, town) => {
      expect((await searchAddresses(`${street}, ${town}`))[0]).toBe(`${street}, ${town}`);
    }),
  );
});

test('any text gives at most eight distinct matches', async () => {
  const words = fc.constantFrom('st', 'port', 'constructor', '34285', '00000', 'fl', ',', '#', '%');
  const texts = fc
    .array(fc.oneof(words, fc.string({ unit: 'binary' })))
    .map(parts => parts.join(' '));

  await fc.assert(
    fc.asyncProperty(texts, async text => {
      const addresses = await searchAddresses(text);

      expect(addresses.length).toBeLessThanOrEqual(8);
      expect(addresses).toEqual([...new Set(addresses)]);
    }),
  );
});

import { useTemporaryDirectory } from '../../test/support/useTemporaryDirectory';
import { loadRegion } from './loadRegion';

const { writeFile } = useTemporaryDirectory();
const REGION_JSON = '{\n"name": "Montréal",\n"hubStopId": "GC"\n}\n';

it('requires only name and hubStopId', () => {
  const region = loadRegion(writeFile('region.json', REGION_JSON));

  expect(region).toMatchObject({ name: 'Montréal', hubStopId: 'GC', corridors: [] });
});

it.each([
  ['a BOM', `\uFEFF${REGION_JSON}`],
  ['CRLF line ends', REGION_JSON.replaceAll('\n', '\r\n')],
])('reads the same region from a file with %s', (_variant, content) => {
  const region = loadRegion(writeFile('variant.json', content));

  expect(region).toEqual(loadRegion(writeFile('plain.json', REGION_JSON)));
});

it.each([
  ['UTF-16', Buffer.from(`\uFEFF${REGION_JSON}`, 'utf16le'), 'not valid for encoding utf-8'],
  ['Latin-1', Buffer.from(REGION_JSON, 'latin1'), 'not valid for encoding utf-8'],
  ['a trailing comma', '{"name": "A",}', 'in JSON at position 13'],
  ['a missing field', '{"name": "A"}', 'hubStopId: '],
  ['a misspelt field', '{"name": "A", "hubStopId": "B", "coridors": []}', '"coridors"'],
  [
    'an invalid nested field',
    '{"name": "A", "hubStopId": "B", "corridors": [{"name": "C", "lineIds": ["D"]}]}',
    'corridors[0].lineIds: ',
  ],
])('names the cause when it refuses %s', (_fault, content, expectedCause) => {
  const path = writeFile('region.json', content);

  expect(() => loadRegion(path)).toThrow(expectedCause);
});

it('names the variable and the path of a missing file', () => {
  expect(() => loadRegion('missing.json')).toThrow(
    'REGION_CONFIG_PATH: cannot load missing.json: ENOENT',
  );
});

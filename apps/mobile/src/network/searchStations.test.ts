import { createStation } from '../../test/factories/records';
import { createStationSearchIndex, searchStations } from './searchStations';

function searchNames(stationOverrides, text) {
  const index = createStationSearchIndex(stationOverrides.map(createStation));
  return searchStations(index, text).map(({ name }) => name);
}

it.each([
  ['case', 'OAKV', 'Oakville GO'],
  ['accents', 'universite', 'Université Laval'],
  ['punctuation', 'st catharines', 'St. Catharines GO'],
  ['apostrophes', 'kings', 'King’s College'],
  ['spaces', 'portcredit', 'Port Credit GO'],
  ['word order', 'elmwood yonge', 'Yonge St. @ Elmwood Ave.'],
])('ignores %s', (_difference, text, name) => {
  expect(searchNames([{ name }, { name: 'Ajax GO' }], text)).toEqual([name]);
});

it('matches a stop code', () => {
  expect(searchNames([{ name: 'Yonge St.', code: '102071' }], '1020')).toEqual(['Yonge St.']);
});

it('ranks a prefix before a later word, and that before a substring', () => {
  const stations = [{ name: 'Broadoak' }, { name: 'Dundas @ Oak' }, { name: 'Oakville' }];

  expect(searchNames(stations, 'oak')).toEqual(['Oakville', 'Dundas @ Oak', 'Broadoak']);
});

it('ranks a rail station before a bus stop', () => {
  const stations = [{ name: 'Milton Carpool' }, { name: 'Milton GO', modes: ['train'] }];

  expect(searchNames(stations, 'milton')).toEqual(['Milton GO', 'Milton Carpool']);
});

it('matches nothing for punctuation alone', () => {
  expect(searchNames([{ name: 'Yonge St. @ Elmwood Ave.' }], '.*')).toEqual([]);
});

import type { Station } from '@departure-tracker/domain';

interface IndexEntry {
  station: Station;
  words: string[];
  /** `words` joined, so that a query matches with or without its spaces. */
  compactName: string;
  compactCode: string;
}

export type StationSearchIndex = IndexEntry[];

/** Splits text into lower-case words without accents or punctuation. */
function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Normalises the names once, so that each keystroke only compares strings. */
export function createStationSearchIndex(stations: Station[]): StationSearchIndex {
  const entries = stations.map((station) => {
    const words = splitWords(station.name);
    return {
      station,
      words,
      compactName: words.join(''),
      compactCode: splitWords(station.code).join(''),
    };
  });
  return entries.sort((first, second) => (first.compactName < second.compactName ? -1 : 1));
}

type Matcher = (entry: IndexEntry, query: { words: string[]; compactText: string }) => boolean;

/** Best match first. */
const MATCHERS: Matcher[] = [
  (entry, query) => entry.compactCode === query.compactText,
  (entry, query) => entry.compactName.startsWith(query.compactText),
  (entry, query) =>
    query.words.every((prefix) => entry.words.some((word) => word.startsWith(prefix))),
  (entry, query) => entry.compactCode.startsWith(query.compactText),
  (entry, query) => entry.compactName.includes(query.compactText),
];

/** Orders matches by quality, then rail stations first, then by name. */
export function searchStations(index: StationSearchIndex, text: string): Station[] {
  const words = splitWords(text);
  if (words.length === 0) {
    return [];
  }
  const query = { words, compactText: words.join('') };
  const groups = MATCHERS.map((isMatch) => ({
    isMatch,
    railStations: new Array<Station>(),
    busStops: new Array<Station>(),
  }));
  for (const entry of index) {
    const group = groups.find(({ isMatch }) => isMatch(entry, query));
    const stations = entry.station.modes.includes('train') ? group?.railStations : group?.busStops;
    stations?.push(entry.station);
  }
  return groups.flatMap(({ railStations, busStops }) => [...railStations, ...busStops]);
}

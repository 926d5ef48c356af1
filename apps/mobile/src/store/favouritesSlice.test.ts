import { favouritesSlice, saveFavourite } from './favouritesSlice';

/** A train on the hour, with that hour as its id and number. */
function createFavourite(hour) {
  const id = String(hour).padStart(2, '0');
  return {
    id,
    originId: 'OA',
    destId: 'UN',
    schedDepTime: `${id}:00`,
    legs: [{ lineId: 'LW', tripNumber: id }],
  };
}

function createFavourites(count) {
  return Array.from({ length: count }, (_, hour) => createFavourite(hour));
}

function applySave(favourites, favourite) {
  return favouritesSlice.reducer(favourites, saveFavourite(favourite));
}

it('accepts a 20th favourite', () => {
  expect(applySave(createFavourites(19), createFavourite(23))).toHaveLength(20);
});

it('refuses a 21st favourite', () => {
  expect(applySave(createFavourites(20), createFavourite(23))).toEqual(createFavourites(20));
});

it('accepts an edit when there are 20 favourites', () => {
  const editedFavourite = { ...createFavourite(3), alertsOn: false };

  expect(applySave(createFavourites(20), editedFavourite)).toContainEqual(editedFavourite);
});

it('refuses a duplicate with another id', () => {
  expect(applySave([createFavourite(8)], { ...createFavourite(8), id: 'copy' })).toEqual([
    createFavourite(8),
  ]);
});

it('orders favourites by departure time', () => {
  expect(applySave([createFavourite(17)], createFavourite(8))).toEqual([
    createFavourite(8),
    createFavourite(17),
  ]);
});

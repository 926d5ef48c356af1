import {
  type Favourite,
  formatTripPattern,
  type InstallationRequest,
  isDuplicateFavourite,
} from '@departure-tracker/domain';

import { HttpError } from '../http/HttpError';

/** Favourites and subscriptions share the notification log, and PostgreSQL ignores a UUID's case. */
function validateIds({ favourites, arrivalSubscriptions }: InstallationRequest): void {
  const ids = [...favourites, ...arrivalSubscriptions].map(({ id }) => id.toLowerCase());
  const repeatedId = ids.find((id, index) => ids.indexOf(id) < index);
  if (repeatedId) {
    throw new HttpError(
      400,
      `id: must be unique among favourites and arrivalSubscriptions; received "${repeatedId}" twice`,
    );
  }
}

function validateFavourites(favourites: readonly Favourite[]): void {
  for (const [index, favourite] of favourites.entries()) {
    const { tripPattern } = favourite;
    const expectedPattern = formatTripPattern(favourite);
    if (tripPattern !== expectedPattern) {
      throw new HttpError(
        400,
        `favourites[${index}].tripPattern: must be "${expectedPattern}"; received "${tripPattern}"`,
      );
    }

    const firstIndex = favourites.findIndex((other) => isDuplicateFavourite(other, favourite));
    if (firstIndex < index) {
      throw new HttpError(
        400,
        `favourites[${index}]: Already in favourites, at index ${firstIndex}`,
      );
    }
  }
}

/** Checks the rules that relate one field to another. The schema checks each field alone. */
export function validateInstallationRequest(request: InstallationRequest): void {
  validateFavourites(request.favourites);
  validateIds(request);
}

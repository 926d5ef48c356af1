import type { Favourite, NextRun } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNavigator } from '../../navigation/ScreenContext';
import { getFavouriteDisplay, isNextDayPublished } from '../../presentation/getFavouriteDisplay';
import { deleteFavourite } from '../../store/favouritesSlice';
import { DeletableRunRow } from './DeletableRunRow';
import { ReplacementOffer } from './ReplacementOffer';

interface FavouriteRowProps {
  favourite: Favourite;
  nextRun: NextRun | undefined;
}

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  nextRun,
}: FavouriteRowProps): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  const context = useDisplayContext();
  const display = getFavouriteDisplay(favourite, nextRun, context);
  return (
    <>
      <DeletableRunRow
        runDisplay={display}
        onPress={() => navigator.pushScreen('FavouriteSetup', { favouriteId: favourite.id })}
        onDelete={() => dispatch(deleteFavourite(favourite))}
      />
      {nextRun?.journey === null && isNextDayPublished(favourite, context) && (
        <ReplacementOffer favourite={favourite} closestJourney={nextRun.closestJourney} />
      )}
    </>
  );
});

import type { Favourite, NextRun } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { useNavigator } from '../../navigation/ScreenContext';
import { getFavouriteDisplay } from '../../presentation/getFavouriteDisplay';
import { DeletableRunRow } from './DeletableRunRow';
import { ReplacementOffer } from './ReplacementOffer';

interface FavouriteRowProps {
  favourite: Favourite;
  nextRun: NextRun | undefined;
  onDelete: (favourite: Favourite) => void;
}

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  nextRun,
  onDelete,
}: FavouriteRowProps): ReactNode {
  const navigator = useNavigator();
  const display = getFavouriteDisplay(favourite, nextRun, useDisplayContext());
  return (
    <>
      <DeletableRunRow
        runDisplay={display}
        onPress={() => navigator.pushScreen('FavouriteSetup', { favouriteId: favourite.id })}
        onDelete={() => onDelete(favourite)}
      />
      {nextRun?.journey === null && (
        <ReplacementOffer favourite={favourite} closestJourney={nextRun.closestJourney} />
      )}
    </>
  );
});

import type { Favourite, NextRun, NextRunsResponse } from '@departure-tracker/domain';
import { memo, type ReactNode } from 'react';

import { LinkRow } from '../../components/base/LinkRow';
import { Section } from '../../components/base/Section';
import { useDisplayContext } from '../../components/live/FreshnessProvider';
import { RunRow } from '../../components/transit/RunRow';
import { useNowMs } from '../../hooks/useNowMs';
import { useNavigator } from '../../navigation/ScreenContext';
import { useOpenJourney } from '../../navigation/useOpenJourney';
import { getFavouriteDisplay } from '../../presentation/getFavouriteDisplay';
import { findNextRun } from '../../queries/useNextRunsQuery';
import { useAppSelector } from '../../store/useAppSelector';
import { findLeadingRun } from './findLeadingRun';
import { LeaveCard } from './LeaveCard';

interface NextRunRowProps {
  favourite: Favourite;
  nextRun: NextRun | undefined;
}

const NextRunRow = memo(function NextRunRow({ favourite, nextRun }: NextRunRowProps): ReactNode {
  const navigator = useNavigator();
  const openJourney = useOpenJourney();
  const display = getFavouriteDisplay(favourite, nextRun, useDisplayContext());
  const journey = nextRun?.journey;
  return (
    <RunRow
      runDisplay={display}
      hasStatusChip
      onPress={() => (journey ? openJourney(journey) : navigator.resetToTab('Favourites'))}
    />
  );
});

/** The leave-time card for the next favourite, then the next run of each other favourite. */
export function FavouritesSection({
  response,
}: {
  response: NextRunsResponse | undefined;
}): ReactNode {
  const navigator = useNavigator();
  const favourites = useAppSelector((state) => state.favourites);
  const { freshness } = useDisplayContext();
  const nowMs = useNowMs();

  if (favourites.length === 0) {
    return (
      <Section title="Favourites">
        <LinkRow
          icon="star"
          label="No favourites yet"
          description="Find your regular trip to see when to leave."
          onPress={() => navigator.resetToTab('TripFinder')}
        />
      </Section>
    );
  }
  const leadingRun = findLeadingRun(response?.nextRuns ?? [], nowMs, freshness);
  const otherFavourites = favourites.filter(({ id }) => id !== leadingRun?.favouriteId);
  return (
    <>
      {leadingRun && <LeaveCard nextRun={leadingRun} />}
      {otherFavourites.length > 0 && (
        <Section title="Favourites">
          {otherFavourites.map((favourite) => (
            <NextRunRow
              key={favourite.id}
              favourite={favourite}
              nextRun={findNextRun(response, favourite.id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { AnnouncedText } from '../../components/base/AnnouncedText';
import { Button } from '../../components/base/Button';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { ScrollContent } from '../../components/base/ScrollContent';
import { PunctualityNote } from '../../components/transit/PunctualityNote';
import { TripFallback } from '../../components/transit/TripFallback';
import { useNavigator } from '../../navigation/ScreenContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { deleteFavourite } from '../../store/favouritesSlice';
import { OptionFields } from './OptionFields';
import { StopFields } from './StopFields';
import { useFavouriteForm } from './useFavouriteForm';

export function FavouriteSetupScreen(props: ScreenPropsByName['FavouriteSetup']): ReactNode {
  const navigator = useNavigator();
  const dispatch = useDispatch();
  const { trip, tripQuery, duplicateId, savedFavourite, ...form } = useFavouriteForm(props);

  if (!trip) {
    return (
      <ScrollContent>
        <TripFallback query={tripQuery} />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <StopFields trip={trip} tripResponse={tripQuery.data} onChange={form.changeStop} />
        {tripQuery.data && <PunctualityNote journey={tripQuery.data.journey} />}
        <OptionFields
          options={form.options}
          isAfterMidnight={trip.schedDepTime >= '24:00'}
          onChange={form.changeOptions}
        />
        {savedFavourite && (
          <Button
            variant="destructive"
            label="Delete favourite"
            onPress={() => {
              dispatch(deleteFavourite(savedFavourite));
              navigator.resetToTab('Favourites');
            }}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        {form.errorMessage !== undefined && (
          <AnnouncedText text={form.errorMessage} color="danger" textAlign="center" />
        )}
        {duplicateId !== undefined && (
          <Button
            variant="tonal"
            label="Edit favourite"
            onPress={() => navigator.pushScreen('FavouriteSetup', { favouriteId: duplicateId })}
          />
        )}
        <Button
          variant="primary"
          label="Save favourite"
          disabled={!form.canSave}
          onPress={() => {
            form.saveForm(trip);
            navigator.resetToTab('Favourites');
          }}
        />
      </ScreenFooter>
    </>
  );
}

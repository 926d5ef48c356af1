import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { ScrollContent } from '../../components/base/ScrollContent';
import { Text } from '../../components/base/Text';
import { QueryFallback } from '../../components/live/QueryFallback';
import { PunctualityNote } from '../../components/transit/PunctualityNote';
import { useNavigator } from '../../navigation/ScreenContext';
import type { ScreenPropsByName } from '../../platform/Navigation';
import { OptionFields } from './OptionFields';
import { StopFields } from './StopFields';
import { useFavouriteForm } from './useFavouriteForm';

export function FavouriteSetupScreen(props: ScreenPropsByName['FavouriteSetup']): ReactNode {
  const navigator = useNavigator();
  const { trip, tripQuery, ...form } = useFavouriteForm(props);

  if (!trip) {
    return (
      <ScrollContent>
        <QueryFallback query={tripQuery} />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <StopFields trip={trip} tripResponse={tripQuery.data} onChange={form.changeStop} />
        {tripQuery.data && <PunctualityNote journey={tripQuery.data.journey} />}
        <OptionFields options={form.options} onChange={form.changeOptions} />
      </ScrollContent>
      <ScreenFooter>
        {form.errorMessage !== undefined && (
          <Text variant="label" color="danger" role="alert" aria-live="polite" textAlign="center">
            {form.errorMessage}
          </Text>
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

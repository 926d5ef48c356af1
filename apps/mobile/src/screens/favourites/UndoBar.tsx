import type { Favourite } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { AnnouncedText } from '../../components/base/AnnouncedText';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Row';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { formatSavedTime } from '../../presentation/getFavouriteDisplay';
import { findSaveError, saveFavourite } from '../../store/favouritesSlice';
import { updateRuntime } from '../../store/runtimeSlice';
import { useAppSelector } from '../../store/useAppSelector';

/** Has no timeout, so that a rider who uses a screen reader can reach it. */
export function UndoBar({ favourite }: { favourite: Favourite }): ReactNode {
  const dispatch = useDispatch();
  const canRestore = useAppSelector(
    (state) => findSaveError(favourite, state.favourites) === undefined,
  );

  function dismissBar(): void {
    dispatch(updateRuntime({ deletedFavourite: null }));
  }

  function restoreFavourite(): void {
    dispatch(saveFavourite(favourite));
    dismissBar();
  }

  return (
    canRestore && (
      <ScreenFooter>
        <Row gap="xs" paddingLeft="xs">
          <AnnouncedText text={`Deleted the ${formatSavedTime(favourite.schedDepTime)}`} flex={1} />
          <Button variant="tonal" label="Undo" onPress={restoreFavourite} />
          <IconButton icon="x" label="Dismiss" onPress={dismissBar} />
        </Row>
      </ScreenFooter>
    )
  );
}

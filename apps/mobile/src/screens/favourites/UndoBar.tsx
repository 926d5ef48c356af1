import type { Favourite } from '@departure-tracker/domain';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Row } from '../../components/base/Row';
import { ScreenFooter } from '../../components/base/ScreenFooter';
import { Text } from '../../components/base/Text';
import { formatSavedTime } from '../../presentation/getFavouriteDisplay';
import { findSaveError, saveFavourite } from '../../store/favouritesSlice';
import { useAppSelector } from '../../store/useAppSelector';

/** Has no timeout, so that a rider who uses a screen reader can reach it. */
export function UndoBar({
  favourite,
  onClose,
}: {
  favourite: Favourite;
  onClose: () => void;
}): ReactNode {
  const dispatch = useDispatch();
  const canRestore = useAppSelector(
    (state) => findSaveError(favourite, state.favourites) === undefined,
  );

  function restoreFavourite(): void {
    dispatch(saveFavourite(favourite));
    onClose();
  }

  return (
    canRestore && (
      <ScreenFooter>
        <Row gap="xs" paddingLeft="xs">
          <Text variant="label" role="alert" aria-live="polite" flex={1}>
            Deleted the {formatSavedTime(favourite.schedDepTime)}
          </Text>
          <Button variant="tonal" label="Undo" onPress={restoreFavourite} />
          <IconButton icon="x" label="Dismiss" onPress={onClose} />
        </Row>
      </ScreenFooter>
    )
  );
}

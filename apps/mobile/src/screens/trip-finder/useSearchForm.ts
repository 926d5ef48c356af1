import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToday } from '../../hooks/useToday';
import { useNetwork } from '../../network/NetworkContext';
import type { TripSearch } from '../../platform/Navigation';
import { setLastSearch } from '../../store/recentsSlice';
import { useAppSelector } from '../../store/useAppSelector';

type SearchFields = Partial<TripSearch>;

export interface SearchFieldsProps {
  fields: SearchFields;
  onChange: (changes: SearchFields) => void;
  isDisabled: boolean;
}

interface SearchForm {
  fields: SearchFields;
  updateFields: (changes: SearchFields) => void;
  /** Undefined until both stations are chosen. */
  search: TripSearch | undefined;
}

export function useSearchForm(initialSearch: TripSearch | undefined): SearchForm {
  const dispatch = useDispatch();
  const network = useNetwork();
  const today = useToday();
  const lastSearch = useAppSelector((state) => state.recents.lastSearch);
  const homeStationId = useAppSelector((state) => state.prefs.homeStationId);
  const [enteredFields, setEnteredFields] = useState<SearchFields | null>(
    initialSearch ?? lastSearch,
  );

  const { originId, destId, date, ...timeFields } = enteredFields ?? {
    originId: homeStationId ?? undefined,
  };
  const fields = {
    ...timeFields,
    // A remembered station can leave the timetable, and this tab can stay mounted past a date.
    originId: network.findStation(originId)?.id,
    destId: network.findStation(destId)?.id,
    date: date !== undefined && date > today ? date : undefined,
  };

  function updateFields(changes: SearchFields): void {
    const newFields = { ...fields, ...changes };
    setEnteredFields(newFields);
    if (newFields.originId && newFields.destId) {
      dispatch(setLastSearch({ originId: newFields.originId, destId: newFields.destId }));
    }
  }

  const search =
    fields.originId && fields.destId
      ? { ...fields, originId: fields.originId, destId: fields.destId }
      : undefined;
  return { fields, updateFields, search };
}

import type { LiveResponse } from '@departure-tracker/domain';
import type { UseQueryResult } from '@tanstack/react-query';

/** The part of a query's result that says how current its data is. */
export type LiveQuery = Pick<UseQueryResult<LiveResponse>, 'data' | 'error' | 'isStale'>;

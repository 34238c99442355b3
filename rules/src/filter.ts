import {statusOn} from './dormancy.ts';
import type {ReturnVisit} from './entities/index.ts';
import type {Day, Interest, ProgressStage, Status} from './model.ts';

/** An empty list of choices lets everything through, except that archived RVs show only when asked for. */
export interface Filter {
  statuses: readonly Status[];
  levels: readonly Interest[];
  stages: readonly ProgressStage[];
}

export const NO_FILTER: Filter = {statuses: [], levels: [], stages: []};

type Filtered = Pick<ReturnVisit, 'status' | 'lastMetAt' | 'createdOn' | 'interest' | 'progressStage'>;

export const passesFilter = (rv: Filtered, {statuses, levels, stages}: Filter, today: Day): boolean =>
  (levels.length === 0 || levels.includes(rv.interest)) &&
  (stages.length === 0 || stages.includes(rv.progressStage)) &&
  (statuses.length === 0 ? rv.status !== 'archived' : statuses.includes(statusOn(rv, today)));

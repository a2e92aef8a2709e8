import {types} from 'mobx-state-tree';
import {ProjectName, Timestamp} from './field_types';

// Frozen, so that 2,000 pages cost no observable properties.
export const IndexedPage = types.frozen(
  types.model('IndexedPage', {
    project: ProjectName,
    title: types.string,
    lastOpenedAt: Timestamp,
    lastCheckedAt: Timestamp,
  }),
);

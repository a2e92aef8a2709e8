import {types} from 'mobx-state-tree';
import {ProjectName, Timestamp} from './field_types';

// Validates stored pages, which stay plain objects.
export const IndexedPage = types.model('IndexedPage', {
  project: ProjectName,
  title: types.string,
  lastOpenedAt: Timestamp,
  lastCheckedAt: Timestamp,
});

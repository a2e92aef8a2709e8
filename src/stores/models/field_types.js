import {types} from 'mobx-state-tree';
import {isProjectName} from '../../utils/wiki_url';

/** An ISO 8601 date and time. */
export const Timestamp = types.refinement(types.string, text =>
  /^\d{4}-\d\d-\d\d[T ][\d:.+Z-]{5,24}$/.test(text),
);

export const ProjectName = types.refinement(types.string, isProjectName);

export function createTimestamp() {
  return new Date().toISOString();
}

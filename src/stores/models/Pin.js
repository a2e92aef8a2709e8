import {types} from 'mobx-state-tree';
import {buildAppLink} from '../../utils/app_link';
import {MAX_TITLE_LENGTH} from '../../utils/page_title';
import {isProjectName, isWebUrl} from '../../utils/wiki_url';
import {OrderedRecord} from './OrderedRecord';
import {applyFieldRules} from './field_rules';
import {Timestamp} from './field_types';

export const PIN_RULES = {
  title: {maxLength: 100},
  target: {maxLength: 8000},
};

const UncheckedPin = OrderedRecord.named('Pin')
  .props({
    title: types.string,
    target: types.string,
    kind: types.enumeration(['page', 'url']),
    project: types.string,
    createdAt: Timestamp,
    isQuickAction: true,
  })
  .views(self => ({
    get appLink() {
      return buildAppLink(
        self.kind === 'page'
          ? {action: 'open', project: self.project, page: self.target}
          : {action: 'pin', id: self.id},
      );
    },
  }));

function hasValidTarget({kind, project, target}) {
  return kind === 'page'
    ? isProjectName(project) && target.length <= MAX_TITLE_LENGTH
    : isWebUrl(target) && (project === '' || isProjectName(project));
}

export const Pin = applyFieldRules(
  types.refinement(UncheckedPin, hasValidTarget),
  PIN_RULES,
);

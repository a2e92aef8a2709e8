import {types} from 'mobx-state-tree';
import {findTitleError} from '../utils/page_title';
import {expandPlaceholders} from '../utils/placeholders';
import {USER_AGENT_NAMES} from '../utils/user_agent';
import {ProjectName} from './models/field_types';

export function buildDailyTitle(pattern) {
  return expandPlaceholders(pattern, {now: new Date()}).text.trim();
}

const DailyTitlePattern = types.refinement(
  types.string,
  pattern => findTitleError(buildDailyTitle(pattern)) === null,
);

export const Settings = types
  .model('Settings', {
    projectName: types.optional(
      types.union(types.literal(''), ProjectName),
      '',
    ),
    onboarded: false,
    rewriteLinks: true,
    expandSnippets: true,
    indexSpotlight: true,
    userAgent: types.optional(types.enumeration(USER_AGENT_NAMES), 'desktop'),
    dailyTitlePattern: types.optional(DailyTitlePattern, '{date}'),
    dailyTemplateId: '',
    // The wiki user who last signed in. A note written offline belongs to them.
    lastAccountId: '',
  })
  .actions(self => ({
    updateSettings(values) {
      Object.assign(self, values);
    },
  }));

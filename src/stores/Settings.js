import {types} from 'mobx-state-tree';
import {USER_AGENT_NAMES} from '../utils/user_agent';
import {ProjectName} from './models/field_types';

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
  })
  .actions(self => ({
    updateSettings(values) {
      Object.assign(self, values);
    },
  }));

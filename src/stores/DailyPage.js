import {flow, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {expandPageBody} from '../utils/page_body';
import {buildDailyTitle} from './Settings';

/** Today's page: the default destination of quick notes. */
export const DailyPage = types
  .model('DailyPage')
  .views(self => ({
    getTarget() {
      const {dailyTitlePattern, projectName} = getRoot(self).settings;
      return {project: projectName, title: buildDailyTitle(dailyTitlePattern)};
    },
  }))
  .actions(self => ({
    /** A link never writes by itself, so the template is only offered. */
    openToday: flow(function* () {
      const {newPage, settings, templates, toasts, wikiNavigation} =
        getRoot(self);
      const target = self.getTarget();
      const template = templates.getFields(settings.dailyTemplateId);
      if (!(yield wikiNavigation.openPage(target)) || !template) {
        return;
      }
      // The editor shows its own failure if the wiki is unreachable.
      const status = yield wikiNavigation
        .queryWiki('getPageStatus', target)
        .catch(() => null);
      if (status?.exists === false) {
        const body = expandPageBody(template.body, {
          now: new Date(),
          title: target.title,
        });
        toasts.showTimedToast('dailyTemplate', t('daily.isNew'), {
          label: t('daily.applyTemplate'),
          onPress: () =>
            newPage.openAndFillPage(target, body).catch(toasts.showError),
        });
      }
    }),
  }));

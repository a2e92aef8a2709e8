import {reaction} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';

export const GUIDE_STEPS = ['signIn', 'project', 'reload'];

export const Guide = types
  .model('Guide')
  .volatile(() => ({step: 'signIn'}))
  .views(self => ({
    get isActive() {
      const {onboarded, projectName} = getRoot(self).settings;
      return !onboarded || projectName === '';
    },
    // A new account first sets up its profile and a project on the wiki.
    get isSignInComplete() {
      const {session, wikiView} = getRoot(self);
      return Boolean(
        session.user &&
          (session.projects.length > 0 || wikiView.location?.project),
      );
    },
  }))
  .actions(self => ({
    setStep(step) {
      self.step = step;
    },
    resumeGuide() {
      self.step = getRoot(self).session.user ? 'project' : 'signIn';
      getEnv(self).navigator.showScreen('Guide');
    },
    completeGuide() {
      const {appLinks, settings, wikiNavigation} = getRoot(self);
      settings.updateSettings({onboarded: true});
      wikiNavigation.openPage({project: settings.projectName});
      appLinks.openPendingUrls();
    },
    startSubscriptions() {
      return [
        reaction(
          () =>
            self.isActive && self.step === 'signIn' && self.isSignInComplete,
          shouldResume => shouldResume && self.resumeGuide(),
        ),
      ];
    },
  }));

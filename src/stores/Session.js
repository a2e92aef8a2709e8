import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {t} from '../locales';
import {parseTypedProject} from '../utils/typed_input';

const PROJECT_CHECK_TIMEOUT_MS = 4000;

/** The wiki account, which exists only as the web view's cookies. */
export const Session = types
  .model('Session')
  .volatile(() => ({
    // `{id, name}`, null for a guest, and undefined until the wiki has answered.
    user: undefined,
    projects: [],
  }))
  .views(self => ({
    findProject(name) {
      return self.projects.find(
        project => project.name.toLowerCase() === name?.toLowerCase(),
      );
    },
    /** The project on screen if the user is a member, else the chosen one. */
    get activeProject() {
      const {settings, wikiView} = getRoot(self);
      const shownProject = self.findProject(wikiView.location?.project);
      return shownProject?.name ?? settings.projectName;
    },
  }))
  .actions(self => {
    const {nativeApi, systemApi, wikiBridge, wikiOrigins} = getEnv(self);
    return {
      refreshAccount: flow(function* () {
        try {
          const user = yield wikiBridge.sendRequest('getUser');
          const knownProjects = user?.id === self.user?.id ? self.projects : [];
          self.projects = user
            ? yield wikiBridge
                .sendRequest('getProjects')
                .catch(() => knownProjects)
            : [];
          self.user = user;
          if (user) {
            getRoot(self).settings.updateSettings({lastAccountId: user.id});
          }
        } catch {
          // The wiki is unreachable, so the last known account stays.
        }
      }),

      switchProject(projectName) {
        const {guide, settings, wikiNavigation} = getRoot(self);
        settings.updateSettings({projectName});
        if (guide.isActive) {
          guide.setStep('reload');
        } else {
          wikiNavigation.openPage({project: projectName});
        }
      },

      /** Resolves with an error message, or null once the project is chosen. */
      switchToTypedProject: flow(function* (input) {
        let name = parseTypedProject(input, wikiOrigins);
        if (!name) {
          return t('project.invalidName');
        }
        try {
          ({name} = yield wikiBridge.sendRequest(
            'getProject',
            {project: name},
            {timeoutMs: PROJECT_CHECK_TIMEOUT_MS},
          ));
        } catch ({code}) {
          // Settings work offline, so only a definite refusal stops the choice.
          if (code === 'notFound' || code === 'notMember') {
            return t(`project.${code}`, {name});
          }
        }
        self.switchProject(name);
        return null;
      }),

      clearWebData: flow(function* () {
        const {dialogs, outbox, pageIndex, toasts, wikiNavigation, wikiView} =
          getRoot(self);
        const isConfirmed = yield dialogs.askConfirmation('clearWebData');
        if (!isConfirmed || !(yield wikiNavigation.confirmNavigation())) {
          return;
        }
        // A live page could write its cookies and caches again.
        wikiView.unmountWebView();
        outbox.setPaused(true);
        try {
          // Signing out goes first, so that a full disk cannot prevent it.
          yield nativeApi.clearWebData();
          self.user = null;
          self.projects = [];
          yield pageIndex.clearPages();
          toasts.showMessage(t('settings.cleared'));
        } catch {
          toasts.showMessage(t('settings.clearFailed'));
        }
        outbox.setPaused(false);
        yield wikiNavigation.openLoginPage();
      }),

      startSubscriptions() {
        const {outbox, wikiView} = getRoot(self);
        return [
          // Signing in or out always loads a document.
          reaction(
            () => wikiView.documentId,
            documentId => documentId && self.refreshAccount(),
          ),
          // A session can also expire while its document stays open.
          reaction(
            () =>
              wikiView.failure?.code === 'signedOut' ||
              outbox.waitingCodes.includes('signedOut'),
            isSignedOut => isSignedOut && self.refreshAccount(),
          ),
          systemApi.addAppStateListener('active', self.refreshAccount),
        ];
      },
    };
  });

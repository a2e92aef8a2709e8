import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {buildAppLink} from '../utils/app_link';
import {buildPageUrl} from '../utils/wiki_url';

/** The Page Menu sheet and the actions of its built-in commands. */
export const PageMenu = types
  .model('PageMenu')
  .views(self => ({
    getPageUrl({project, title}) {
      const {origin} = getRoot(self).wikiView;
      return buildPageUrl({origin, project, title});
    },
  }))
  .actions(self => {
    const {navigator, systemApi, wikiBridge} = getEnv(self);
    return {
      openMenu: flow(function* () {
        const {editor} = getRoot(self);
        const item = yield editor.showSheet('page-menu');
        if (item) {
          yield editor.runItem(item);
        }
      }),
      copyAppLink({project, title}) {
        const link = buildAppLink({action: 'open', project, page: title});
        getRoot(self).editor.copyText(link);
      },
      copyPageText: flow(function* () {
        getRoot(self).editor.copyText(yield wikiBridge.sendRequest('getText'));
      }),
      duplicatePage: flow(function* () {
        const [, ...bodyLines] = (yield wikiBridge.sendRequest(
          'getText',
        )).split('\n');
        navigator.showScreen('NewPage', {copiedBody: bodyLines.join('\n')});
      }),
      sharePage(page) {
        return systemApi.shareUrl(self.getPageUrl(page));
      },
      scrollPage(edge) {
        return wikiBridge.sendRequest('scrollPage', {edge});
      },
    };
  });

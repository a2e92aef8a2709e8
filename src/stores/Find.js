import {reaction} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';

const NO_MATCHES = {matchIndex: -1, matchCount: 0};

export const Find = types
  .model('Find')
  .volatile(() => ({isOpen: false, query: '', result: NO_MATCHES}))
  .actions(self => {
    const {wikiBridge} = getEnv(self);

    const requestResult = flow(function* (type, payload) {
      try {
        self.setResult(yield wikiBridge.sendRequest(type, payload));
      } catch (error) {
        getRoot(self).toasts.showError(error);
      }
    });

    return {
      openFind() {
        self.isOpen = true;
      },
      closeFind() {
        if (self.isOpen) {
          self.isOpen = false;
          self.query = '';
          self.result = NO_MATCHES;
          getRoot(self).wikiView.notifyPage('clearFind');
        }
      },
      setQuery(query) {
        self.query = query;
        return requestResult('findText', {query});
      },
      stepMatch(step) {
        return requestResult('stepFind', {step});
      },
      setResult(result) {
        // A reply can arrive after the bar has closed.
        self.result = self.isOpen ? result : NO_MATCHES;
      },
      startSubscriptions() {
        const {wikiView} = getRoot(self);
        return [
          wikiBridge.addListener('findChanged', self.setResult),
          reaction(() => wikiView.page?.pageId, self.closeFind),
        ];
      },
    };
  });

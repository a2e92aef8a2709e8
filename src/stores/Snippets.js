import {reaction} from 'mobx';
import {getRoot} from 'mobx-state-tree';
import {t} from '../locales';
import {SNIPPET_RULES, Snippet} from './models/Snippet';
import {createRecordList} from './record_list';

function findDuplicateTrigger({trigger}, otherSnippets) {
  return otherSnippets.some(other => other.trigger === trigger)
    ? {trigger: t('validation.triggerDuplicate')}
    : {};
}

export const Snippets = createRecordList('Snippets', {
  Model: Snippet,
  rules: SNIPPET_RULES,
  maxCount: 200,
  findConflicts: findDuplicateTrigger,
})
  .views(self => ({
    get activeSnippets() {
      const {expandSnippets} = getRoot(self).settings;
      return self.records
        .filter(snippet => expandSnippets && snippet.enabled)
        .map(({trigger, expansion}) => ({trigger, expansion}));
    },
  }))
  .actions(self => ({
    // The page holds the snippets because it must answer Tab synchronously.
    startSubscriptions() {
      const {wikiView} = getRoot(self);
      return [
        reaction(
          () => [self.activeSnippets, wikiView.documentId],
          ([snippets]) => wikiView.notifyPage('setSnippets', {snippets}),
        ),
      ];
    },
  }));

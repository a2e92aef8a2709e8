import {t} from '../locales';
import {PHRASE_RULES, Phrase} from './models/Phrase';
import {createRecordList} from './record_list';

export const Phrases = createRecordList('Phrases', {
  Model: Phrase,
  rules: PHRASE_RULES,
  maxCount: 200,
}).actions(self => ({
  addInitialRecords() {
    t('initialRecords.phrases', {returnObjects: true}).forEach(self.saveRecord);
  },
}));

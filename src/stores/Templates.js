import {t} from '../locales';
import {TEMPLATE_RULES, Template} from './models/Template';
import {createRecordList} from './record_list';

export const Templates = createRecordList('Templates', {
  Model: Template,
  rules: TEMPLATE_RULES,
  maxCount: 200,
  exclusiveFlag: 'isDefault',
})
  .views(self => ({
    get defaultTemplate() {
      return self.records.find(template => template.isDefault);
    },
  }))
  .actions(self => ({
    addInitialRecords() {
      t('initialRecords.templates', {returnObjects: true}).forEach(
        self.saveRecord,
      );
    },
  }));

import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {SettingsRecordList} from '../../components/lists/settings_record_list';
import {t} from '../../locales';
import {buildPreview} from '../../utils/characters';

export const TemplatesScreen = observer(function TemplatesScreen() {
  const {templates} = useStore();
  const rows = templates.records.map(({id, name, body, isDefault}) => ({
    id,
    title: name,
    subtitle: isDefault
      ? t('templates.defaultPreview', {preview: buildPreview(body)})
      : buildPreview(body),
  }));
  return (
    <SettingsRecordList
      listName="templates"
      formName="TemplateForm"
      icon="templates"
      rows={rows}
    />
  );
});

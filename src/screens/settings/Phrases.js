import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {SettingsRecordList} from '../../components/lists/settings_record_list';
import {buildPreview} from '../../utils/characters';

export const PhrasesScreen = observer(function PhrasesScreen() {
  const rows = useStore().phrases.records.map(({id, label, text}) => ({
    id,
    title: label,
    subtitle: buildPreview(text),
  }));
  return (
    <SettingsRecordList
      listName="phrases"
      formName="PhraseForm"
      icon="phrases"
      rows={rows}
    />
  );
});

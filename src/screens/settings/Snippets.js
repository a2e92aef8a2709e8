import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {SettingsRecordList} from '../../components/lists/settings_record_list';
import {buildPreview} from '../../utils/characters';

export const SnippetsScreen = observer(function SnippetsScreen() {
  const rows = useStore().snippets.records.map(snippet => ({
    id: snippet.id,
    title: snippet.trigger,
    subtitle: buildPreview(snippet.expansion),
    isOn: snippet.enabled,
  }));
  return (
    <SettingsRecordList
      listName="snippets"
      formName="SnippetForm"
      icon="expandSnippet"
      rows={rows}
    />
  );
});

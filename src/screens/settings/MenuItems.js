import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {SettingsRecordList} from '../../components/lists/settings_record_list';

export const MenuItemsScreen = observer(function MenuItemsScreen() {
  const {records} = useStore().menuItems;
  const rows = records.map(({id, label}) => ({id, title: label}));
  return (
    <SettingsRecordList
      listName="menuItems"
      formName="MenuItemForm"
      icon="codeBlock"
      rows={rows}
    />
  );
});

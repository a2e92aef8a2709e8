import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales';
import {useStore} from '../hooks/use_store';
import {RecordList} from './record_list';

/**
 * A `RecordList` whose records are edited on the screen `formName`. `listName`
 * names both the store and its section of the locales. A row with `isBuiltin`
 * can be neither edited nor deleted.
 */
export function SettingsRecordList({listName, formName, icon, rows, children}) {
  const list = useStore()[listName];
  const navigation = useNavigation();

  function addRowActions(row) {
    const {id, title} = row;
    return {
      ...row,
      ...(row.isOn !== undefined && {
        onToggle: isOn => list.setField(id, 'enabled', isOn),
      }),
      ...(!row.isBuiltin && {
        onPress: () => navigation.navigate(formName, {id}),
        onDelete: () => list.deleteRecord(id, t('common.deleted', {title})),
      }),
    };
  }

  return (
    <RecordList
      rows={rows.map(addRowActions)}
      onMove={list.moveRecord}
      onAdd={() => navigation.navigate(formName)}
      addLabel={t(`${listName}.add`)}
      hint={t(`${listName}.hint`)}
      emptyState={{
        icon,
        title: t(`${listName}.emptyTitle`),
        message: t(`${listName}.hint`),
      }}>
      {children}
    </RecordList>
  );
}

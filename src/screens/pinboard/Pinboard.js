import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {RecordList} from '../../components/lists/record_list';
import {t} from '../../locales';

function describeTarget({kind, project, target, title}) {
  if (kind === 'url') {
    return target;
  }
  return title === target ? `/${project}` : `/${project}/${target}`;
}

export const PinboardScreen = observer(function PinboardScreen({navigation}) {
  const {pins} = useStore();
  const rows = pins.records.map(pin => {
    const {id, title, kind} = pin;
    return {
      id,
      title,
      subtitle: describeTarget(pin),
      icon: kind === 'page' ? 'page' : 'link',
      onPress: () => pins.openPin(id),
      onDelete: () => pins.deleteRecord(id, t('pinboard.unpinned', {title})),
      menuItems: [
        {
          label: kind === 'page' ? t('pinboard.rename') : t('common.edit'),
          onPress: () => navigation.navigate('PinForm', {id}),
        },
      ],
    };
  });
  return (
    <RecordList
      rows={rows}
      onMove={pins.moveRecord}
      addLabel={t('pinboard.addLink')}
      onAdd={() => navigation.navigate('PinForm')}
      hint={t('pinboard.hint')}
      emptyState={{
        icon: 'pin',
        title: t('pinboard.emptyTitle'),
        message: t('pinboard.emptyMessage'),
      }}
    />
  );
});

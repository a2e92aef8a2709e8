import {FlatList} from 'react-native';
import {observer} from 'mobx-react';
import {useStore} from '../../components/hooks/use_store';
import {MessageView} from '../../components/layout/message_view';
import {Screen} from '../../components/layout/screen';
import {useColumnStyle} from '../../components/layout/scroll_column';
import {WaitingNote} from '../../components/notes/waiting_note';
import {t} from '../../locales';

function renderNote({item}) {
  return <WaitingNote note={item} />;
}

export const OutboxScreen = observer(function OutboxScreen() {
  const {outbox} = useStore();
  const columnStyle = useColumnStyle();
  const notes = outbox.records.map(({id}) => outbox.getFields(id));
  return (
    <Screen>
      {notes.length === 0 ? (
        <MessageView
          icon="outbox"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        />
      ) : (
        <FlatList
          data={notes}
          renderItem={renderNote}
          contentContainerStyle={columnStyle}
        />
      )}
    </Screen>
  );
});

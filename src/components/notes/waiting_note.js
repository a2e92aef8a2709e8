import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {describeError, t} from '../../locales';
import {buildPreview} from '../../utils/characters';
import {TextButton} from '../buttons/text_button';
import {TextCell} from '../cells/text_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

function describeStatus({isSending, code}) {
  if (isSending) {
    return t('notes.sending');
  }
  return code ? describeError({code}) : t('notes.queued');
}

/** `note` is a snapshot, because its record can be delivered at any moment. */
export const WaitingNote = observer(function WaitingNote({note}) {
  const {editor, outbox} = useStore();
  const navigation = useNavigation();
  const {id, project, title, text} = note;
  const isSending = id === outbox.sendingNoteId;
  const code = outbox.failureCodes[id];

  function handleEdit() {
    outbox.setEditingNoteId(id);
    navigation.navigate('NoteForm', {id});
  }

  return (
    <Section
      title={`/${project}/${title}`}
      hint={describeStatus({isSending, code})}>
      <TextCell variant="body" numberOfLines={4}>
        {text}
      </TextCell>
      <View style={styles.actions}>
        <TextButton
          label={t('common.retry')}
          isBusy={isSending}
          onPress={() =>
            code === 'otherAccount'
              ? outbox.reassignNoteAccount(id)
              : outbox.sendNotes()
          }
        />
        <TextButton
          label={t('common.edit')}
          disabled={isSending}
          onPress={handleEdit}
        />
        <TextButton
          label={t('commands.copy')}
          onPress={() => editor.copyText(text)}
        />
        <TextButton
          label={t('common.delete')}
          disabled={isSending}
          onPress={() =>
            outbox.deleteRecord(
              id,
              t('common.deleted', {title: buildPreview(text)}),
            )
          }
        />
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});

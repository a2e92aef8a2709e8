import {useEffect} from 'react';
import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {TextField} from '../../components/forms/text_field';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';
import {buildPreview} from '../../utils/characters';

/** Edits a waiting note, which is not sent until this screen closes. */
export function NoteFormScreen() {
  const {outbox} = useStore();
  const form = useRecordForm(outbox);
  const {project, title, text} = form.values;
  useEffect(() => () => outbox.setEditingNoteId(null), [outbox]);
  return (
    <RecordForm form={form} title={buildPreview(text)}>
      <TextField
        autoFocus
        multiline
        label={t('notes.textField')}
        hint={`/${project}/${title}`}
        {...form.getTextProps('text')}
      />
    </RecordForm>
  );
}

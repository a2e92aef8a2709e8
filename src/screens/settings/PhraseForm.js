import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {TextField} from '../../components/forms/text_field';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';

export function PhraseFormScreen() {
  const form = useRecordForm(useStore().phrases, {label: '', text: ''});
  return (
    <RecordForm form={form} title={form.values.label}>
      <TextField
        label={t('common.labelField')}
        {...form.getTextProps('label')}
      />
      <TextField
        multiline
        label={t('phrases.textField')}
        hint={t('common.placeholderHint')}
        {...form.getTextProps('text')}
      />
    </RecordForm>
  );
}

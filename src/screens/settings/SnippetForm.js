import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {
  LITERAL_INPUT_PROPS,
  TextField,
} from '../../components/forms/text_field';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';

export function SnippetFormScreen() {
  const form = useRecordForm(useStore().snippets, {trigger: '', expansion: ''});
  return (
    <RecordForm form={form} title={form.values.trigger}>
      <TextField
        label={t('snippets.triggerField')}
        hint={t('snippets.triggerHint')}
        {...LITERAL_INPUT_PROPS}
        {...form.getTextProps('trigger')}
      />
      <TextField
        multiline
        label={t('snippets.expansionField')}
        hint={t('common.placeholderHint')}
        {...form.getTextProps('expansion')}
      />
    </RecordForm>
  );
}

import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {
  LITERAL_INPUT_PROPS,
  TextField,
} from '../../components/forms/text_field';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';

export function PinFormScreen() {
  const {pins} = useStore();
  const form = useRecordForm(pins, {kind: 'url', title: '', target: ''});
  const {kind, title, target} = form.values;
  const isLink = kind === 'url';
  return (
    <RecordForm
      form={form}
      title={title}
      saveRecord={isLink ? pins.saveLinkPin : pins.saveRecord}>
      <TextField
        autoFocus
        label={t('pinboard.titleField')}
        hint={isLink ? undefined : t('pinboard.renameHint', {title: target})}
        {...form.getTextProps('title')}
      />
      {isLink ? (
        <TextField
          label={t('pinboard.urlField')}
          placeholder="https://"
          keyboardType="url"
          {...LITERAL_INPUT_PROPS}
          {...form.getTextProps('target')}
        />
      ) : null}
    </RecordForm>
  );
}

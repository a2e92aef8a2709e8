import {SwitchCell} from '../../components/cells/switch_cell';
import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {TextField} from '../../components/forms/text_field';
import {useStore} from '../../components/hooks/use_store';
import {Section} from '../../components/layout/section';
import {t} from '../../locales';

export function TemplateFormScreen() {
  const {templates} = useStore();
  const form = useRecordForm(templates, {name: '', body: '', isDefault: false});
  return (
    <RecordForm form={form} title={form.values.name}>
      <TextField
        label={t('templates.nameField')}
        {...form.getTextProps('name')}
      />
      <TextField
        multiline
        label={t('templates.bodyField')}
        hint={t('common.placeholderHint')}
        {...form.getTextProps('body')}
      />
      <Section hint={t('templates.defaultHint')}>
        <SwitchCell
          title={t('templates.defaultField')}
          {...form.getSwitchProps('isDefault')}
        />
      </Section>
    </RecordForm>
  );
}

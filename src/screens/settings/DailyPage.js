import {FormLayout} from '../../components/forms/form_layout';
import {TemplatePicker} from '../../components/forms/template_picker';
import {
  LITERAL_INPUT_PROPS,
  TextField,
} from '../../components/forms/text_field';
import {useForm} from '../../components/forms/use_form';
import {useHeaderAction} from '../../components/header/use_header_action';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';
import {buildDailyTitle} from '../../stores/Settings';
import {describeTitleError} from '../../stores/models/field_rules';

export function DailyPageScreen({navigation}) {
  const {settings} = useStore();
  const {dailyTitlePattern, dailyTemplateId} = settings;
  const form = useForm({dailyTitlePattern, dailyTemplateId});
  const title = buildDailyTitle(form.values.dailyTitlePattern);

  function handleSave() {
    const error = describeTitleError(title);
    form.setErrors({dailyTitlePattern: error});
    if (!error) {
      settings.updateSettings(form.values);
      form.allowClosing();
      navigation.goBack();
    }
  }

  useHeaderAction({label: t('common.save'), onPress: handleSave});

  return (
    <FormLayout>
      <TextField
        label={t('daily.patternField')}
        hint={t('daily.patternHint', {title})}
        {...LITERAL_INPUT_PROPS}
        {...form.getTextProps('dailyTitlePattern')}
      />
      <TemplatePicker
        selectedId={form.values.dailyTemplateId}
        onSelect={id => form.setValue('dailyTemplateId', id)}
        hint={t('daily.templateHint')}
      />
    </FormLayout>
  );
}

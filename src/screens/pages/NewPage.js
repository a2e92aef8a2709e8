import {useState} from 'react';
import {observer} from 'mobx-react';
import {TextButton} from '../../components/buttons/text_button';
import {TemplatePicker} from '../../components/forms/template_picker';
import {FormLayout} from '../../components/forms/form_layout';
import {TextField} from '../../components/forms/text_field';
import {useForm} from '../../components/forms/use_form';
import {useHeaderAction} from '../../components/header/use_header_action';
import {useStore} from '../../components/hooks/use_store';
import {t} from '../../locales';
import {COPIED_PAGE_ID} from '../../stores/NewPage';

/** The route's optional parameters are `title`, `templateId` and `copiedBody`. */
export const NewPageScreen = observer(function NewPageScreen({
  navigation,
  route,
}) {
  const {newPage, session, templates, wikiNavigation} = useStore();
  const {title = '', templateId, copiedBody} = route.params ?? {};
  const copiedPage = copiedBody !== undefined && {
    id: COPIED_PAGE_ID,
    name: t('newPage.thisPage'),
    body: copiedBody,
  };
  const form = useForm({
    title,
    templateId:
      templateId ?? (copiedPage || templates.defaultTemplate)?.id ?? '',
  });
  const [existingPage, setExistingPage] = useState(null);
  const [isChecking, setChecking] = useState(false);

  // A link can arrive while the form is open.
  const [linkTitle, setLinkTitle] = useState(title);
  if (title !== linkTitle) {
    setLinkTitle(title);
    form.setValue('title', title || form.values.title);
  }

  async function handleCreate() {
    const values = {...form.values, copiedBody, project: session.activeProject};
    setChecking(true);
    const validationError = await newPage.checkForm(values);
    setChecking(false);
    form.setErrors(validationError?.errors ?? {});
    setExistingPage(validationError?.existingPage);
    // The user may have closed the form during the check.
    if (!validationError && navigation.isFocused()) {
      form.allowClosing();
      newPage.createPage(values);
    }
  }

  useHeaderAction({
    label: t('newPage.create'),
    isBusy: isChecking,
    onPress: handleCreate,
  });

  return (
    <FormLayout error={form.errors.form}>
      <TextField
        autoFocus
        label={t('newPage.titleField')}
        hint={t('newPage.projectHint', {project: session.activeProject})}
        returnKeyType="done"
        onSubmitEditing={isChecking ? undefined : handleCreate}
        {...form.getTextProps('title')}
      />
      {existingPage && form.errors.title ? (
        <TextButton
          isPrimary
          label={t('newPage.openExisting')}
          onPress={() => {
            form.allowClosing();
            wikiNavigation.openPage(existingPage);
          }}
        />
      ) : null}
      <TemplatePicker
        extraTemplate={copiedPage}
        selectedId={form.values.templateId}
        onSelect={id => form.setValue('templateId', id)}
      />
    </FormLayout>
  );
});

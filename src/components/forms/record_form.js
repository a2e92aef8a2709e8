import {useRoute} from '@react-navigation/native';
import {t} from '../../locales';
import {hasErrors} from '../../stores/models/field_rules';
import {Cell} from '../cells/cell';
import {useHeaderAction} from '../header/use_header_action';
import {useCloseScreen} from '../hooks/use_close_screen';
import {Section} from '../layout/section';
import {FormLayout} from './form_layout';
import {useForm} from './use_form';

/** A form for the record of `list` that the route's `id` names, or a new one. */
export function useRecordForm(list, newRecordValues) {
  const {params} = useRoute();
  return {list, ...useForm(list.getFields(params?.id) ?? newRecordValues)};
}

/** Adds Save and Delete to the fields in `children`. `title` names the record. */
export function RecordForm({
  form,
  title,
  saveRecord = form.list.saveRecord,
  children,
}) {
  const closeScreen = useCloseScreen();
  const {id} = form.values;

  function closeForm() {
    form.allowClosing();
    closeScreen();
  }

  function handleSave() {
    const errors = saveRecord(form.values);
    form.setErrors(errors);
    if (!hasErrors(errors)) {
      closeForm();
    }
  }

  function handleDelete() {
    form.list.deleteRecord(id, t('common.deleted', {title}));
    closeForm();
  }

  useHeaderAction({label: t('common.save'), onPress: handleSave});

  return (
    <FormLayout error={form.errors.form}>
      {children}
      {id ? (
        <Section>
          <Cell
            title={t('common.delete')}
            titleColor="danger"
            onPress={handleDelete}
          />
        </Section>
      ) : null}
    </FormLayout>
  );
}

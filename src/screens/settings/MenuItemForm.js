import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {useStore} from '../../components/hooks/use_store';
import {ScriptFields} from '../../components/scripts/script_fields';

export function MenuItemFormScreen() {
  const {menuItems} = useStore();
  const form = useRecordForm(menuItems, {label: '', script: ''});
  return (
    <RecordForm form={form} title={form.values.label}>
      <ScriptFields form={form} />
    </RecordForm>
  );
}

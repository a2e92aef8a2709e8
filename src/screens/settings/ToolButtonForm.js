import {RecordForm, useRecordForm} from '../../components/forms/record_form';
import {useStore} from '../../components/hooks/use_store';
import {ScriptFields} from '../../components/scripts/script_fields';

export function ToolButtonFormScreen() {
  const {toolButtons} = useStore();
  const form = useRecordForm(toolButtons, {label: '', glyph: '', script: ''});
  return (
    <RecordForm form={form} title={form.values.label}>
      <ScriptFields form={form} />
    </RecordForm>
  );
}

import {FormLayout} from '../../components/forms/form_layout';
import {ProjectPicker} from '../../components/project/project_picker';

export function ProjectScreen() {
  return (
    <FormLayout>
      <ProjectPicker />
    </FormLayout>
  );
}

import {observer} from 'mobx-react';
import {t} from '../../locales';
import {buildPreview} from '../../utils/characters';
import {ChoiceCell} from '../cells/choice_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

/** The id of "No template" is the empty string. */
export const TemplatePicker = observer(function TemplatePicker({
  extraTemplate,
  selectedId,
  onSelect,
  hint,
}) {
  const choices = [
    ...(extraTemplate ? [extraTemplate] : []),
    {id: '', name: t('templates.none'), body: ''},
    ...useStore().templates.records,
  ];
  // The selected template may have been deleted.
  const shownId = choices.some(({id}) => id === selectedId) ? selectedId : '';
  return (
    <Section title={t('templates.formTitle')} hint={hint}>
      {choices.map(({id, name, body}) => (
        <ChoiceCell
          key={id}
          title={name}
          subtitle={buildPreview(body)}
          isSelected={id === shownId}
          onPress={() => onSelect(id)}
        />
      ))}
    </Section>
  );
});

import {useState} from 'react';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {TextButton} from '../buttons/text_button';
import {ChoiceCell} from '../cells/choice_cell';
import {LITERAL_INPUT_PROPS, TextField} from '../forms/text_field';
import {useStore} from '../hooks/use_store';
import {Notice} from '../layout/notice';
import {Section} from '../layout/section';

export const ProjectPicker = observer(function ProjectPicker() {
  const {session, settings} = useStore();
  const [input, setInput] = useState('');
  const [error, setError] = useState(null);
  const [isChecking, setChecking] = useState(false);

  function handleChangeText(text) {
    setInput(text);
    setError(null);
  }

  async function handleSubmit() {
    setChecking(true);
    setError(await session.switchToTypedProject(input));
    setChecking(false);
  }

  return (
    <>
      {session.projects.length > 0 ? (
        <Section title={t('project.yourProjects')}>
          {session.projects.map(({name, displayName}) => (
            <ChoiceCell
              key={name}
              title={displayName}
              subtitle={`/${name}`}
              isSelected={name === settings.projectName}
              onPress={() => session.switchProject(name)}
            />
          ))}
        </Section>
      ) : (
        <Notice message={t('project.noProjects')} />
      )}
      <TextField
        label={t('project.nameField')}
        hint={t('project.nameHint')}
        placeholder="my-project"
        keyboardType="url"
        returnKeyType="go"
        value={input}
        error={error}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        {...LITERAL_INPUT_PROPS}
      />
      <TextButton
        isPrimary
        label={t('project.use')}
        isBusy={isChecking}
        disabled={input.trim() === ''}
        onPress={handleSubmit}
      />
    </>
  );
});

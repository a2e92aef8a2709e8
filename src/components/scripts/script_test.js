import {useState} from 'react';
import {Keyboard} from 'react-native';
import {t} from '../../locales';
import {truncateText} from '../../utils/characters';
import {TextButton} from '../buttons/text_button';
import {TextCell} from '../cells/text_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

function formatEffect({type, text, title}) {
  return `${type}(${JSON.stringify(truncateText(text ?? title, 200))})`;
}

function TestResult({result: {ok, value, error, ms, effects}}) {
  if (!ok) {
    return (
      <Section title={t('scripts.failed', {ms})}>
        <TextCell selectable color="danger">
          {error}
        </TextCell>
      </Section>
    );
  }
  return (
    <Section title={t('scripts.succeeded', {ms})} hint={t('scripts.testHint')}>
      <TextCell selectable>
        {value === null ? t('scripts.noValue') : t('scripts.value', {value})}
      </TextCell>
      {effects.map((effect, index) => (
        <TextCell key={index} variant="code">
          {formatEffect(effect)}
        </TextCell>
      ))}
    </Section>
  );
}

export function ScriptTest({script}) {
  const {scripts} = useStore();
  const [isRunning, setRunning] = useState(false);
  const [result, setResult] = useState(null);

  async function handleTest() {
    Keyboard.dismiss();
    setRunning(true);
    setResult(await scripts.testScript(script));
    setRunning(false);
  }

  return (
    <>
      <TextButton
        isPrimary
        label={t('scripts.test')}
        isBusy={isRunning}
        disabled={script.trim() === ''}
        onPress={handleTest}
      />
      {result ? <TestResult result={result} /> : null}
    </>
  );
}

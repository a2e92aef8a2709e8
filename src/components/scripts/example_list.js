import {t} from '../../locales';
import {SCRIPT_EXAMPLES} from '../../utils/script_examples';
import {Cell} from '../cells/cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

export function ExampleList({currentScript, onChoose}) {
  const {dialogs} = useStore();
  const examples = Object.entries(SCRIPT_EXAMPLES).map(([name, example]) => ({
    ...example,
    label: t(`scripts.examples.${name}`),
  }));

  async function handlePress(example) {
    if (
      currentScript.trim() === '' ||
      (await dialogs.askConfirmation('replaceScript'))
    ) {
      onChoose(example);
    }
  }

  return (
    <Section title={t('scripts.examplesTitle')}>
      {examples.map(example => (
        <Cell
          key={example.label}
          glyph={example.glyph}
          title={example.label}
          onPress={() => handlePress(example)}
        />
      ))}
    </Section>
  );
}

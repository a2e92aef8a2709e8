import {Platform} from 'react-native';
import {t} from '../../locales';
import {revertSmartPunctuation} from '../../utils/smart_punctuation';
import {TextField} from '../forms/text_field';
import {ApiReference} from './api_reference';
import {ExampleList} from './example_list';
import {ScriptTest} from './script_test';

/** The script editor of a tool button, which has a glyph, or a menu item. */
export function ScriptFields({form}) {
  const hasGlyph = 'glyph' in form.values;

  function handleChangeScript(text) {
    const {script} = form.values;
    form.setValue(
      'script',
      Platform.OS === 'ios' ? revertSmartPunctuation(script, text) : text,
    );
  }

  function handleExample(example) {
    form.setValue('script', example.script);
    for (const name of hasGlyph ? ['label', 'glyph'] : ['label']) {
      form.setValue(name, form.values[name] || example[name]);
    }
  }

  return (
    <>
      <TextField
        label={t('common.labelField')}
        {...form.getTextProps('label')}
      />
      {hasGlyph ? (
        <TextField
          label={t('scripts.glyphField')}
          hint={t('scripts.glyphHint')}
          {...form.getTextProps('glyph')}
        />
      ) : null}
      <TextField
        isCode
        multiline
        label={t('scripts.codeField')}
        placeholder="porter.insert('Hello')"
        {...form.getTextProps('script')}
        onChangeText={handleChangeScript}
      />
      <ScriptTest script={form.values.script} />
      <ExampleList
        currentScript={form.values.script}
        onChoose={handleExample}
      />
      <ApiReference />
    </>
  );
}

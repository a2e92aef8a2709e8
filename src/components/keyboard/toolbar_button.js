import {observer} from 'mobx-react';
import {Touchable} from '../buttons/touchable';
import {useStore} from '../hooks/use_store';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {GlyphText} from '../text/glyph_text';
import {useKeyRepeat} from './use_key_repeat';

export const ToolbarButton = observer(function ToolbarButton({button}) {
  const store = useStore();
  const styles = useStyles();
  const runButton = () => store.editor.runItem(button);
  const repeatProps = useKeyRepeat(runButton);
  const isActive = button.isActive?.(store);
  const color = isActive ? 'surface' : 'text';
  return (
    <Touchable
      aria-label={button.label}
      aria-selected={isActive}
      onPress={runButton}
      style={[styles.button, isActive && styles.active]}
      {...(button.repeatsOnHold && repeatProps)}>
      {button.icon ? (
        <Icon name={button.icon} color={color} />
      ) : (
        <GlyphText color={color}>{button.glyph}</GlyphText>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  button: {borderRadius: 10},
  active: {backgroundColor: colors.accent},
}));

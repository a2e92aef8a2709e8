import {View} from 'react-native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {useStore} from '../hooks/use_store';
import {createStyleHook} from '../hooks/use_theme';
import {Icon} from '../icons/icon';
import {ProgressBar} from '../layout/progress_bar';

/** The document's load progress, and Android's pull-to-reload indicator. */
export const LoadIndicators = observer(function LoadIndicators() {
  const {loadProgress, pullProgress} = useStore().wikiView;
  const styles = useStyles();
  const transform = [
    {translateY: pullProgress * 48},
    {rotate: `${pullProgress * 270}deg`},
  ];
  return (
    <View pointerEvents="none" style={styles.overlay}>
      {loadProgress < 1 ? (
        <ProgressBar label={t('common.loading')} progress={loadProgress} />
      ) : null}
      {pullProgress > 0 ? (
        <View
          accessible
          aria-label={t('editor.pullToReload')}
          style={[styles.pullIndicator, {transform}]}>
          <Icon
            name="reload"
            color={pullProgress < 1 ? 'secondaryText' : 'accent'}
          />
        </View>
      ) : null}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  overlay: {position: 'absolute', top: 0, left: 0, right: 0},
  pullIndicator: {
    alignSelf: 'center',
    padding: 9,
    borderRadius: 20,
    backgroundColor: colors.surface,
    elevation: 4,
  },
}));

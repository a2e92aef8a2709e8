import {observer} from 'mobx-react';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {useStore} from '../hooks/use_store';

export const HistoryButton = observer(function HistoryButton() {
  const {wikiNavigation} = useStore();
  return (
    <IconButton
      icon="back"
      label={t('common.back')}
      disabled={!wikiNavigation.canGoBack}
      onPress={() => wikiNavigation.goBack()}
    />
  );
});

import {observer} from 'mobx-react';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {useStore} from '../hooks/use_store';
import {Notice} from '../layout/notice';

export const EditorBanner = observer(function EditorBanner() {
  const {wikiNavigation, wikiView} = useStore();
  if (wikiView.location?.kind === 'login') {
    return <Notice isBanner message={t('guide.loginNotice')} />;
  }
  if (!wikiView.showsSettingsBanner) {
    return null;
  }
  return (
    <Notice isBanner message={t('editor.settingsBanner')}>
      <IconButton
        icon="reload"
        label={t('commands.reload')}
        onPress={() => wikiNavigation.reloadPage()}
      />
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        onPress={() => wikiView.setShowsSettingsBanner(false)}
      />
    </Notice>
  );
});

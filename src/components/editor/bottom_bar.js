import {observer} from 'mobx-react';
import {t} from '../../locales';
import {TextButton} from '../buttons/text_button';
import {useStore} from '../hooks/use_store';
import {FindBar} from '../keyboard/find_bar';
import {Toolbar} from '../keyboard/toolbar';
import {NavigationBar} from './navigation_bar';

export const BottomBar = observer(function BottomBar() {
  const {find, guide, wikiView} = useStore();
  if (guide.isActive) {
    return (
      <TextButton
        label={t('guide.resume')}
        onPress={() => guide.resumeGuide()}
      />
    );
  }
  if (wikiView.hasFocus && !wikiView.failure) {
    return <Toolbar />;
  }
  return find.isOpen ? <FindBar /> : <NavigationBar />;
});

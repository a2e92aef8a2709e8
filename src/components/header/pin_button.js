import {observer} from 'mobx-react';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {useStore} from '../hooks/use_store';

export const PinButton = observer(function PinButton() {
  const {pins, wikiView} = useStore();
  const {page} = wikiView;
  const canPin = Boolean(page?.title);
  const isPinned = canPin && pins.findPagePin(page) !== undefined;
  return (
    <IconButton
      icon={isPinned ? 'pinFilled' : 'pin'}
      label={isPinned ? t('editor.unpin') : t('editor.pin')}
      disabled={!canPin}
      onPress={() => pins.togglePagePin(page)}
    />
  );
});

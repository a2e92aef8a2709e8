import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {useCloseScreen} from '../hooks/use_close_screen';

export function CloseButton() {
  const closeScreen = useCloseScreen();
  return (
    <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
  );
}

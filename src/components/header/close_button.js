import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';

export function CloseButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      onPress={() => navigation.goBack()}
    />
  );
}

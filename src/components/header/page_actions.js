import {StyleSheet, View} from 'react-native';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {useStore} from '../hooks/use_store';
import {PinButton} from './pin_button';

export function PageActions() {
  const {pageMenu} = useStore();
  return (
    <View style={styles.row}>
      <PinButton />
      <IconButton
        icon="more"
        label={t('editor.pageMenu')}
        onPress={() => pageMenu.openMenu()}
      />
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});

import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react';
import {t} from '../../locales';
import {IconButton} from '../buttons/icon_button';
import {SearchField} from '../forms/search_field';
import {useStore} from '../hooks/use_store';
import {AlertText} from '../text/alert_text';

export const FindBar = observer(function FindBar() {
  const {find} = useStore();
  const {matchIndex, matchCount} = find.result;
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('find.field')}
        defaultValue={find.query}
        // The bar also returns when the user hides the editor's keyboard.
        autoFocus={find.query === ''}
        submitBehavior="submit"
        onChangeText={query => find.setQuery(query)}
        onSubmitEditing={() => find.stepMatch(1)}>
        {find.query === '' ? null : (
          <AlertText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}>
            {t('find.count', {position: matchIndex + 1, matchCount})}
          </AlertText>
        )}
      </SearchField>
      <IconButton
        icon="caretUp"
        label={t('find.previous')}
        disabled={matchCount === 0}
        onPress={() => find.stepMatch(-1)}
      />
      <IconButton
        icon="caretDown"
        label={t('find.next')}
        disabled={matchCount === 0}
        onPress={() => find.stepMatch(1)}
      />
      <IconButton
        icon="close"
        label={t('find.close')}
        onPress={() => find.closeFind()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingLeft: 8, paddingVertical: 6},
});

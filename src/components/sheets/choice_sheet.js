import {useCallback} from 'react';
import {ScrollView, View} from 'react-native';
import ActionSheet, {useSheetRef} from 'react-native-actions-sheet';
import {t} from '../../locales';
import {MAX_COLUMN_WIDTH, SCREEN_MARGIN} from '../../utils/theme';
import {IconButton} from '../buttons/icon_button';
import {Cell} from '../cells/cell';
import {useBackButton} from '../hooks/use_back_button';
import {createStyleHook} from '../hooks/use_theme';
import {Section} from '../layout/section';
import {AppText} from '../text/app_text';
import {useModalAccessibility} from './sheet_host';

/**
 * A sheet that closes with one choice. `groups` is an array of sections, each an
 * array of `{choice, ...cellProps}`. `children` follow the sections.
 */
export function ChoiceSheet({title, groups, children}) {
  const styles = useStyles();
  const sheetRef = useSheetRef();
  const closeSheet = useCallback(
    choice => sheetRef.current?.hide({choice}),
    [sheetRef],
  );
  // The library's own handler stays registered after a rotation.
  useBackButton(closeSheet);
  useModalAccessibility();

  return (
    <ActionSheet
      // iOS cannot present a picker or screen while a native modal is closing.
      isModal={false}
      closeOnPressBack={false}
      keyboardHandlerEnabled={false}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}>
      <View onAccessibilityEscape={() => closeSheet()} style={styles.body}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="headline"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.close')}
            onPress={() => closeSheet()}
          />
        </View>
        <ScrollView contentContainerStyle={styles.groups}>
          {groups
            .filter(items => items.length > 0)
            .map((items, groupIndex) => (
              <Section key={groupIndex}>
                {items.map(({choice, ...cellProps}, index) => (
                  <Cell
                    key={index}
                    onPress={() => closeSheet(choice)}
                    {...cellProps}
                  />
                ))}
              </Section>
            ))}
          {children}
        </ScrollView>
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    maxWidth: MAX_COLUMN_WIDTH,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.background,
  },
  body: {flexShrink: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    paddingLeft: 2 * SCREEN_MARGIN,
  },
  title: {flex: 1},
  groups: {gap: 12, padding: SCREEN_MARGIN, paddingTop: 0},
}));

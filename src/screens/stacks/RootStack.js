import {useState} from 'react';
import {Platform} from 'react-native';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CloseButton} from '../../components/header/close_button';
import {EditorTitle} from '../../components/header/editor_title';
import {HistoryButton} from '../../components/header/history_button';
import {PageActions} from '../../components/header/page_actions';
import {useStore} from '../../components/hooks/use_store';
import {useColors, useThemeName} from '../../components/hooks/use_theme';
import {t} from '../../locales';
import {EditorScreen} from '../editor/Editor';
import {GuideScreen} from '../guide/Guide';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const SHARED_OPTIONS = {
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  // The back button's menu would bypass a form's question about its changes.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
};
const EDITOR_OPTIONS = {
  headerLeft: () => <HistoryButton />,
  headerTitle: () => <EditorTitle />,
  headerRight: () => <PageActions />,
  headerShadowVisible: true,
};
const GUIDE_OPTIONS = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
};
const MODAL_OPTIONS = {
  // An iPad sheet floats, but `Screen` must end at the window's bottom edge.
  // Unlike `fullScreenModal`, this keeps the editor's web view in the window.
  presentation: Platform.isPad ? 'transparentModal' : 'modal',
  headerLeft: () => <CloseButton />,
};

function useNavigationTheme() {
  const colors = useColors();
  return {
    ...DefaultTheme,
    dark: useThemeName() === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function RootStack({navigator}) {
  const {guide} = useStore();
  const [initialState] = useState(() => ({
    routes: [{name: 'Editor'}, ...(guide.isActive ? [{name: 'Guide'}] : [])],
  }));
  return (
    <NavigationContainer
      ref={navigator.containerRef}
      onReady={navigator.handleReady}
      initialState={initialState}
      theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={SHARED_OPTIONS}>
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={{...EDITOR_OPTIONS, title: t('common.appName')}}
        />
        <Stack.Screen
          name="Guide"
          component={GuideScreen}
          options={GUIDE_OPTIONS}
        />
        {Object.entries(ROUTES).map(
          ([name, {component, titleKey, isModal}]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{title: t(titleKey), ...(isModal && MODAL_OPTIONS)}}
            />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

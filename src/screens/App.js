import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {observer} from 'mobx-react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {StoreContext} from '../components/hooks/use_store';
import {createStyleHook, useThemeName} from '../components/hooks/use_theme';
import {MessageView} from '../components/layout/message_view';
import {SheetHost} from '../components/sheets/sheet_host';
import '../components/sheets/sheets';
import {DeliveryWebView} from '../components/web_views/delivery_web_view';
import {ScriptWebView} from '../components/web_views/script_web_view';
import {applyDeviceLanguage, t} from '../locales';
import {RootStore} from '../stores/RootStore';
import {RootStack} from './stacks/RootStack';

function createStore(services) {
  applyDeviceLanguage();
  return RootStore.create({}, services);
}

// Android mounts this again for each new activity, so the store's life is the
// component's and not the process's.
export const App = observer(function App({services}) {
  const [store] = useState(() => createStore(services));
  const styles = useStyles();
  const isDark = useThemeName() === 'dark';

  useEffect(() => {
    store.startApp();
    return () => store.stopApp();
  }, [store]);

  return (
    <StoreContext value={store}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ScriptWebView runner={services.scriptRunner} />
        <DeliveryWebView />
        <SafeAreaProvider>
          <KeyboardProvider>
            {store.status === 'ready' ? (
              <SheetHost>
                <RootStack navigator={services.navigator} />
              </SheetHost>
            ) : null}
            {store.status === 'failed' ? (
              <MessageView
                icon="warning"
                title={t('storage.failedTitle')}
                message={t('storage.failedMessage')}
                actionLabel={t('common.retry')}
                onAction={store.loadApp}
              />
            ) : null}
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoreContext>
  );
});

const useStyles = createStyleHook(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));

import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetProvider} from 'react-native-actions-sheet';

const SheetCountContext = createContext(null);

/** Makes screen readers skip the screens while the calling sheet is mounted. */
export function useModalAccessibility() {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

/** Draws the registered sheets above `children`. */
export function SheetHost({children}) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <SheetProvider>
        <View
          aria-hidden={sheetCount > 0}
          // A view that is flattened only some of the time reattaches its children.
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </SheetProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});

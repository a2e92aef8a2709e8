import {Platform, View} from 'react-native';
import {SFSymbol} from 'react-native-sfsymbols';
import {useColors} from '../hooks/use_theme';
import {ICONS} from './icon_table';

// A symbol's font size that makes it about as large as an SVG icon.
const SYMBOL_SCALE = 0.82;

/** `name` is a key of `ICONS`, and `color` a palette token. */
export function Icon({name, size = 22, color = 'accent'}) {
  const tint = useColors()[color];
  const {symbol, Svg, isFilled} = ICONS[name];
  return (
    <View aria-hidden pointerEvents="none">
      {Platform.OS === 'ios' && symbol ? (
        <SFSymbol
          name={symbol}
          color={tint}
          size={Math.round(size * SYMBOL_SCALE)}
          style={{width: size, height: size}}
        />
      ) : (
        <Svg color={tint} size={size} fill={isFilled ? tint : 'none'} />
      )}
    </View>
  );
}

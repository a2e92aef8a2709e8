import {ICONS} from '../../src/components/icons/icon_table';
import {
  PAGE_MENU_COMMAND_KEYS,
  TOOLBAR_COMMAND_KEYS,
} from '../../src/stores/commands';
import {isSymbolAvailable} from '../native/support/sf_symbols';

test('every SF Symbol exists at the deployment target', () => {
  const symbols = Object.values(ICONS).flatMap(icon => icon.symbol ?? []);

  expect(symbols.filter(symbol => !isSymbolAvailable(symbol))).toEqual([]);
});

test('every command has an icon', () => {
  const keys = [...TOOLBAR_COMMAND_KEYS, ...PAGE_MENU_COMMAND_KEYS];

  expect(keys.filter(key => !ICONS[key]?.Svg)).toEqual([]);
});

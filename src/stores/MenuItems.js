import {MENU_ITEM_RULES, MenuItem} from './models/MenuItem';
import {createRecordList} from './record_list';

export const MenuItems = createRecordList('MenuItems', {
  Model: MenuItem,
  rules: MENU_ITEM_RULES,
  maxCount: 200,
});

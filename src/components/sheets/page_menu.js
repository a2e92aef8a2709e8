import {observer} from 'mobx-react';
import {PAGE_MENU_COMMAND_KEYS, getCommand} from '../../stores/commands';
import {useStore} from '../hooks/use_store';
import {ChoiceSheet} from './choice_sheet';

export const PageMenuSheet = observer(function PageMenuSheet() {
  const {menuItems, wikiView} = useStore();
  const hasPage = Boolean(wikiView.page?.title);
  const builtinItems = PAGE_MENU_COMMAND_KEYS.map(getCommand).map(command => ({
    choice: command,
    icon: command.icon,
    title: command.label,
    disabled: command.needsPage && !hasPage,
  }));
  const customItems = menuItems.records.map(({label, script}) => ({
    choice: {script},
    icon: 'codeBlock',
    title: label,
    disabled: !hasPage,
  }));
  return (
    <ChoiceSheet
      title={wikiView.heading.title}
      groups={[builtinItems, customItems]}
    />
  );
});

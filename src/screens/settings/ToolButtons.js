import {observer} from 'mobx-react';
import {Cell} from '../../components/cells/cell';
import {useStore} from '../../components/hooks/use_store';
import {Section} from '../../components/layout/section';
import {SettingsRecordList} from '../../components/lists/settings_record_list';
import {t} from '../../locales';

export const ToolButtonsScreen = observer(function ToolButtonsScreen() {
  const {dialogs, toolButtons} = useStore();
  const rows = toolButtons.buttons.map(button => ({
    id: button.id,
    title: button.label,
    icon: button.icon,
    glyph: button.glyph,
    isOn: button.enabled,
    isBuiltin: button.builtinKey !== null,
  }));

  async function handleRestore() {
    if (await dialogs.askConfirmation('restoreToolbar')) {
      toolButtons.restoreDefaults();
    }
  }

  return (
    <SettingsRecordList
      listName="toolButtons"
      formName="ToolButtonForm"
      icon="toolbar"
      rows={rows}>
      <Section>
        <Cell
          title={t('toolButtons.restore')}
          titleColor="accent"
          onPress={handleRestore}
        />
      </Section>
    </SettingsRecordList>
  );
});

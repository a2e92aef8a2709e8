import {observer} from 'mobx-react';
import {t} from '../../locales';
import {SwitchCell} from '../cells/switch_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

/** The section of the boolean setting `name`. */
export const SettingSwitch = observer(function SettingSwitch({name}) {
  const {settings} = useStore();
  return (
    <Section hint={t(`settings.${name}.hint`)}>
      <SwitchCell
        title={t(`settings.${name}.title`)}
        isOn={settings[name]}
        onChange={isOn => settings.updateSettings({[name]: isOn})}
      />
    </Section>
  );
});

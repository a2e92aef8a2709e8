import {observer} from 'mobx-react';
import {t} from '../../locales';
import {SwitchCell} from '../cells/switch_cell';
import {TextCell} from '../cells/text_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

export const QuickActionsSection = observer(function QuickActionsSection() {
  const {homeScreen, pins} = useStore();
  const sources = homeScreen.quickActionSources;
  return (
    <Section
      title={t('settings.quickActions.title')}
      hint={t('settings.quickActions.hint')}>
      {sources.map(({id, title, isQuickAction}) => (
        <SwitchCell
          key={id}
          title={title}
          isOn={isQuickAction}
          onChange={isOn => pins.setField(id, 'isQuickAction', isOn)}
        />
      ))}
      {sources.length === 0 ? (
        <TextCell color="secondaryText">{t('pinboard.emptyMessage')}</TextCell>
      ) : null}
    </Section>
  );
});

import {observer} from 'mobx-react';
import {t} from '../../locales';
import {USER_AGENT_NAMES} from '../../utils/user_agent';
import {ChoiceCell} from '../cells/choice_cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

export const UserAgentSection = observer(function UserAgentSection() {
  const {settings, wikiNavigation} = useStore();
  return (
    <Section
      title={t('settings.userAgent.title')}
      hint={t('settings.userAgent.hint')}>
      {USER_AGENT_NAMES.map(name => (
        <ChoiceCell
          key={name}
          title={t(`settings.userAgent.${name}`)}
          isSelected={name === settings.userAgent}
          onPress={() => wikiNavigation.changeUserAgent(name)}
        />
      ))}
    </Section>
  );
});

import {observer} from 'mobx-react';
import {LinkCell} from '../../components/cells/link_cell';
import {FormLayout} from '../../components/forms/form_layout';
import {useStore} from '../../components/hooks/use_store';
import {Section} from '../../components/layout/section';
import {AccountSection} from '../../components/settings/account_section';
import {BackupSection} from '../../components/settings/backup_section';
import {QuickActionsSection} from '../../components/settings/quick_actions_section';
import {SettingSwitch} from '../../components/settings/setting_switch';
import {UserAgentSection} from '../../components/settings/user_agent_section';
import {t} from '../../locales';

const RECORD_EDITORS = [
  {screenName: 'Templates', icon: 'templates', titleKey: 'templates.title'},
  {screenName: 'Snippets', icon: 'expandSnippet', titleKey: 'snippets.title'},
  {screenName: 'Phrases', icon: 'phrases', titleKey: 'phrases.title'},
  {screenName: 'ToolButtons', icon: 'toolbar', titleKey: 'toolButtons.title'},
  {screenName: 'MenuItems', icon: 'codeBlock', titleKey: 'menuItems.title'},
];

export const SettingsScreen = observer(function SettingsScreen() {
  const {outbox, settings} = useStore();
  return (
    <FormLayout>
      <Section>
        <LinkCell
          screenName="Project"
          icon="project"
          title={t('project.title')}
          value={settings.projectName}
        />
      </Section>
      <Section title={t('settings.writing')}>
        {RECORD_EDITORS.map(({screenName, icon, titleKey}) => (
          <LinkCell
            key={screenName}
            screenName={screenName}
            icon={icon}
            title={t(titleKey)}
          />
        ))}
      </Section>
      <Section title={t('notes.title')}>
        <LinkCell
          screenName="DailyPage"
          icon="date"
          title={t('daily.title')}
          value={settings.dailyTitlePattern}
        />
        <LinkCell
          screenName="Outbox"
          icon="outbox"
          title={t('notes.outboxTitle')}
          value={outbox.recordsById.size}
        />
      </Section>
      <SettingSwitch name="expandSnippets" />
      <SettingSwitch name="rewriteLinks" />
      <SettingSwitch name="indexSpotlight" />
      <QuickActionsSection />
      <UserAgentSection />
      <BackupSection />
      <AccountSection />
      <Section>
        <LinkCell screenName="About" icon="info" title={t('about.title')} />
      </Section>
    </FormLayout>
  );
});

import {observer} from 'mobx-react';
import {t} from '../../locales';
import {Cell} from '../cells/cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

export const AccountSection = observer(function AccountSection() {
  const {session, wikiNavigation} = useStore();
  const {user} = session;
  return (
    <Section title={t('settings.account')} hint={t('settings.clearHint')}>
      {user ? (
        <Cell title={t('settings.signedInAs')} value={user.name} />
      ) : null}
      {user === null ? (
        <Cell
          title={t('common.signIn')}
          titleColor="accent"
          onPress={() => wikiNavigation.openLoginPage()}
        />
      ) : null}
      <Cell
        title={t('settings.clearWebData')}
        titleColor="danger"
        onPress={() => session.clearWebData()}
      />
    </Section>
  );
});

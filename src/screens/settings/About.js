import {version} from '../../../package.json';
import {TextCell} from '../../components/cells/text_cell';
import {FormLayout} from '../../components/forms/form_layout';
import {Introduction} from '../../components/layout/introduction';
import {Section} from '../../components/layout/section';
import {t} from '../../locales';

export function AboutScreen() {
  return (
    <FormLayout>
      <Introduction
        icon="quickNote"
        title={t('common.appName')}
        titleVariant="largeTitle"
        message={t('about.version', {version})}
      />
      <Section title={t('about.unofficialTitle')}>
        <TextCell>{t('about.unofficial')}</TextCell>
      </Section>
      <Section title={t('about.privacyTitle')}>
        <TextCell>{t('about.privacy')}</TextCell>
      </Section>
    </FormLayout>
  );
}

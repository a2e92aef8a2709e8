import {t} from '../../locales';
import {TextCell} from '../cells/text_cell';
import {Section} from '../layout/section';
import {AppText} from '../text/app_text';

const FUNCTION_PARAMETERS = {
  getText: '',
  getTitle: '',
  getProject: '',
  getPageUrl: '',
  getSelection: '',
  getCurrentLine: '',
  insert: 'text',
  replaceCurrentLine: 'text',
  readClipboard: '',
  writeClipboard: 'text',
  openPage: 'title',
  showToast: 'text',
};

export function ApiReference() {
  return (
    <Section
      title={t('scripts.referenceTitle')}
      hint={t('scripts.referenceHint')}>
      {Object.entries(FUNCTION_PARAMETERS).map(([name, parameter]) => (
        <TextCell key={name} selectable color="secondaryText">
          <AppText variant="code">{`porter.${name}(${parameter})\n`}</AppText>
          {t(`scripts.reference.${name}`)}
        </TextCell>
      ))}
    </Section>
  );
}

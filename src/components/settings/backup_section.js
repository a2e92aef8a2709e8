import {observer} from 'mobx-react';
import {t} from '../../locales';
import {Cell} from '../cells/cell';
import {useStore} from '../hooks/use_store';
import {Section} from '../layout/section';

export const BackupSection = observer(function BackupSection() {
  const {backup} = useStore();
  return (
    <Section
      title={t('backup.title')}
      hint={t('backup.hint')}
      error={backup.error}>
      <Cell
        icon="exportBackup"
        title={t('backup.export')}
        onPress={() => backup.exportBackup()}
      />
      <Cell
        icon="importBackup"
        title={t('backup.import')}
        onPress={() => backup.importBackup()}
      />
    </Section>
  );
});

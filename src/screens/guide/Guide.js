import {useEffect} from 'react';
import {BackHandler, StyleSheet} from 'react-native';
import {observer} from 'mobx-react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {TextButton} from '../../components/buttons/text_button';
import {StepIndicator} from '../../components/guide/step_indicator';
import {useStore} from '../../components/hooks/use_store';
import {Introduction} from '../../components/layout/introduction';
import {Notice} from '../../components/layout/notice';
import {Screen} from '../../components/layout/screen';
import {ScrollColumn} from '../../components/layout/scroll_column';
import {ProjectPicker} from '../../components/project/project_picker';
import {AppText} from '../../components/text/app_text';
import {t} from '../../locales';
import {GUIDE_STEPS} from '../../stores/Guide';

function SignInStep() {
  const {wikiNavigation} = useStore();
  return (
    <>
      <Notice message={t('guide.loginNotice')} />
      <TextButton
        isPrimary
        label={t('common.signIn')}
        onPress={() => wikiNavigation.openLoginPage()}
      />
      <AppText variant="caption" color="secondaryText" style={styles.footnote}>
        {t('about.unofficial')}
      </AppText>
    </>
  );
}

function ReloadStep() {
  const {guide} = useStore();
  return (
    <>
      <TextButton
        isPrimary
        label={t('guide.finish')}
        onPress={() => guide.completeGuide()}
      />
      <TextButton
        label={t('guide.changeProject')}
        onPress={() => guide.setStep('project')}
      />
    </>
  );
}

const STEP_COMPONENTS = {
  signIn: SignInStep,
  project: ProjectPicker,
  reload: ReloadStep,
};

export const GuideScreen = observer(function GuideScreen({navigation}) {
  const {step} = useStore().guide;
  const StepComponent = STEP_COMPONENTS[step];
  // Only the editor is below the guide, and it is not usable yet.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          BackHandler.exitApp();
        }
      }),
    [navigation],
  );
  return (
    <Screen>
      <SafeAreaView edges={['top']} style={styles.content}>
        <ScrollColumn key={step}>
          <StepIndicator
            stepIndex={GUIDE_STEPS.indexOf(step)}
            stepCount={GUIDE_STEPS.length}
          />
          <Introduction
            icon={step}
            title={t(`guide.${step}.title`)}
            titleVariant="largeTitle"
            message={t(`guide.${step}.message`)}
          />
          <StepComponent />
        </ScrollColumn>
      </SafeAreaView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: {flex: 1},
  footnote: {textAlign: 'center', paddingHorizontal: 16},
});

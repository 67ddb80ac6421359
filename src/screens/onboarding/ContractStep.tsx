import { useTranslation } from 'react-i18next';
import { ContractOptions } from '../../components/ContractOptions';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';
import { StepTitle } from './StepTitle';
import type { OnboardingDraft } from './useOnboardingDraft';

interface ContractStepProps extends StepProps {
  draft: OnboardingDraft;
}

export function ContractStep({ draft, navigation }: ContractStepProps) {
  const { t } = useTranslation();

  function openPayStep() {
    draft.preparePayStep();
    navigation.navigate('Pay');
  }

  return (
    <Screen
      header={<StepHeader />}
      footer={<Button label={t('common.continue')} onPress={openPayStep} />}
    >
      <Stack gap="lg">
        <StepTitle
          title={t('onboarding.contract.title')}
          message={t('onboarding.contract.message')}
        />
        <ContractOptions
          country={draft.country}
          selectedContractType={draft.contractType}
          onSelect={draft.selectContractType}
        />
      </Stack>
    </Screen>
  );
}

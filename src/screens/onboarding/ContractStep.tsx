import { useTranslation } from 'react-i18next';
import { ContractOptions } from '../../components/ContractOptions';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import type { OnboardingDraft } from './useOnboardingDraft';

interface ContractStepProps {
  draft: OnboardingDraft;
  onContinue: () => void;
}

export function ContractStep({ draft, onContinue }: ContractStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader />}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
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

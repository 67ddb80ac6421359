import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { ShockPhraseCard } from '../../components/ShockPhraseCard';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { requireCalculation } from '../../store/AppState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { DecisionSection } from './DecisionSection';
import { PerspectiveSection } from './PerspectiveSection';
import { ResultCard } from './ResultCard';
import { ResultFooter } from './ResultFooter';
import { ResultSharePreview } from './ResultSharePreview';
import { UnitBreakdown } from './UnitBreakdown';

export function ResultScreen({ route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const calculation = useAppStore(state =>
    requireCalculation(state, route.params.calculationId),
  );
  const { replacePhrase } = useAppActions();
  const runAction = useActionRunner({ shouldBlockSecondTap: false });
  const [isSharing, setIsSharing] = useState(false);

  return (
    <Screen
      header={<BackHeader title={t('result.title')} />}
      footer={<ResultFooter onShare={() => setIsSharing(true)} />}
    >
      <ResultCard calculation={calculation} />
      <ShockPhraseCard
        calculation={calculation}
        action={
          <IconButton
            variant="plain"
            icon={Shuffle}
            label={t('result.anotherPhrase')}
            onPress={() => runAction(() => replacePhrase(calculation.id))}
          />
        }
      />
      <UnitBreakdown
        minutes={calculation.minutes}
        schedule={calculation.profileSnapshot}
      />
      <DecisionSection calculation={calculation} />
      <PerspectiveSection calculation={calculation} />
      <Sheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        title={t('common.share')}
      >
        <ResultSharePreview
          calculation={calculation}
          onShared={() => setIsSharing(false)}
        />
      </Sheet>
    </Screen>
  );
}

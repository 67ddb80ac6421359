import ScanLine from 'lucide-react-native/icons/scan-line';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { ShockPhraseCard } from '../../components/ShockPhraseCard';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { requireCalculation } from '../../store/AppState';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { DecisionSection } from './DecisionSection';
import { PerspectiveSection } from './PerspectiveSection';
import { ResultCard } from './ResultCard';
import { ResultSharePreview } from './ResultSharePreview';
import { UnitBreakdown } from './UnitBreakdown';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>) {
  const { t } = useTranslation();
  const calculation = useAppStore(state =>
    requireCalculation(state, route.params.calculationId),
  );
  const { replacePhrase } = useAppActions();
  const runAction = useActionRunner();
  const [isSharing, setIsSharing] = useState(false);

  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Share}
        label={t('common.share')}
        onPress={() => setIsSharing(true)}
      />
      {/* popTo returns to a Scanner in the stack, or else replaces this screen with one. */}
      <Button
        icon={ScanLine}
        label={t('result.scanAnother')}
        onPress={() => navigation.popTo('Scanner')}
      />
    </ButtonRow>
  );

  return (
    <Screen header={<BackHeader title={t('result.title')} />} footer={footer}>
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

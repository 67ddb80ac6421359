import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { LanguageOptions } from '../../components/LanguageOptions';
import { useAppActions } from '../../hooks/useAppStore';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { Illustration } from '../../ui/Illustration';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { StepHeader } from './StepHeader';
import type { StepProps } from './steps';
import { useIsShortWindow } from './useIsShortWindow';

export function LanguageStep({ navigation }: StepProps) {
  const { t } = useTranslation();
  const { setDraftLocale } = useAppActions();
  // The hero shrinks, so that the first languages show without scrolling.
  const isCompact = useIsShortWindow();
  const illustrationSize = isCompact ? 48 : 84;

  return (
    <Screen
      header={<StepHeader />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.navigate('Country')}
        />
      }
    >
      <HeroCard align="center" gap={isCompact ? 'sm' : 'md'}>
        <Row gap="lg">
          <Illustration name="label" size={illustrationSize} />
          <Icon icon={ArrowRight} size={24} color="heroAction" isDirectional />
          <Illustration name="hourglass_not_done" size={illustrationSize} />
        </Row>
        <Text
          role="heading"
          variant={isCompact ? 'subtitle' : 'title'}
          color="onHero"
          align="center"
        >
          {t('onboarding.language.headline')}
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color="onHeroSecondary"
          align="center"
        >
          {t('onboarding.language.privacy')}
        </Text>
      </HeroCard>
      <SectionHeader title={t('onboarding.language.title')} />
      <LanguageOptions onSelect={language => setDraftLocale({ language })} />
    </Screen>
  );
}

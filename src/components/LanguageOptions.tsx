import { StyleSheet, useWindowDimensions } from 'react-native';
import { LANGUAGES, type Language } from '../domain/Language';
import { getScript, LANGUAGE_NAMES } from '../i18n/languages';
import { useFormatter } from '../i18n/useFormatter';
import { OptionCard } from '../ui/OptionCard';
import { Row } from '../ui/Row';
import { SPACING } from '../ui/tokens';
import { TEXT_VARIANTS } from '../ui/typography';

/** Fits the longest name beside the check mark. With large text the grid has one column. */
const MIN_CARD_WIDTH = 136;

export function LanguageOptions({
  onSelect,
}: {
  onSelect: (language: Language) => void;
}) {
  const { t, language: selectedLanguage } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const minWidth =
    MIN_CARD_WIDTH * Math.min(fontScale, TEXT_VARIANTS.bodyStrong.maxScale);

  return (
    <Row
      role="radiogroup"
      aria-label={t('settings.language')}
      canWrap
      align="stretch"
    >
      {LANGUAGES.map(language => (
        <OptionCard
          key={language}
          title={LANGUAGE_NAMES[language]}
          titleScript={getScript(language)}
          isSelected={language === selectedLanguage}
          onPress={() => onSelect(language)}
          style={[styles.card, { minWidth }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1, gap: SPACING.xs },
});

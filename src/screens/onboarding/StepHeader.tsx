import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { RADII, SPACING } from '../../ui/tokens';
import { STEP_NAMES, type StepParamList } from './steps';

/** The back button and the progress of the current step. */
export function StepHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const stepIndex = STEP_NAMES.indexOf(
    useRoute<RouteProp<StepParamList>>().name,
  );

  return (
    <Row>
      {stepIndex > 0 && (
        <IconButton
          icon={ChevronLeft}
          isDirectional
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Row
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', {
          step: stepIndex + 1,
          total: STEP_NAMES.length,
        })}
        flex={1}
        gap="sm"
      >
        {STEP_NAMES.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, index <= stepIndex && styles.completed]}
          />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: {
    flex: 1,
    height: 6,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  completed: { backgroundColor: colors.primary },
}));

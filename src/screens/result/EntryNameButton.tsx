import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeCalculation } from '../../components/describeCalculation';
import { FormSheet } from '../../components/FormSheet';
import type { Calculation } from '../../domain/calculation/Calculation';
import { useFormatter } from '../../i18n/useFormatter';
import { Icon } from '../../ui/Icon';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { EntryNameForm } from './EntryNameForm';

export function EntryNameButton({ calculation }: { calculation: Calculation }) {
  const { t, language } = useFormatter();
  const { name, illustration } = describeCalculation(calculation, language);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <PressableScale
        accessibilityHint={t('result.name.title')}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <Row>
          <IllustrationTile name={illustration} tone="hero" />
          <Stack flex={1} gap="none">
            <Row gap="xs">
              <Text variant="bodyStrong" color="onHero" style={styles.name}>
                {name ?? t('result.name.add')}
              </Text>
              <Icon icon={Pencil} size={14} color="onHeroSecondary" />
            </Row>
            {calculation.category && (
              <Text variant="caption" color="onHeroSecondary">
                {t(`categories.${calculation.category}`)}
              </Text>
            )}
          </Stack>
        </Row>
      </PressableScale>
      <FormSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('result.name.title')}
      >
        <EntryNameForm
          calculation={calculation}
          onSaved={() => setIsEditing(false)}
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 20, flexBasis: 150, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
});

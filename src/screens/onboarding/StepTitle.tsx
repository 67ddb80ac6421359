import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function StepTitle({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}

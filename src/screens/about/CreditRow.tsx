import ExternalLink from 'lucide-react-native/icons/external-link';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { Credit } from './credits';

interface CreditRowProps {
  credit: Credit;
  /** What the app uses the work for. It takes the title, and the name moves to the subtitle. */
  purpose?: string;
}

export function CreditRow({
  credit: { name, author, license, url },
  purpose,
}: CreditRowProps) {
  const openUrl = useUrlOpener();
  const nonBreakingLicense = license?.replaceAll(' ', '\u00A0');
  return (
    <ListRow
      title={purpose ?? name}
      subtitle={[purpose && name, author, nonBreakingLicense]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <Icon
          icon={ExternalLink}
          size={16}
          color="textSecondary"
          isDirectional
        />
      }
      onPress={() => openUrl(url)}
    />
  );
}

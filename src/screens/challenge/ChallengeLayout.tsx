import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates/LocalDate';
import { Screen } from '../../ui/Screen';
import { ChallengeHeader } from './ChallengeHeader';

interface ChallengeLayoutProps {
  date: LocalDate;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the question, the reveal and the done view. */
export function ChallengeLayout({
  date,
  ...screenProps
}: ChallengeLayoutProps) {
  return (
    <Screen
      {...screenProps}
      hasTabBar
      header={<ChallengeHeader date={date} />}
    />
  );
}

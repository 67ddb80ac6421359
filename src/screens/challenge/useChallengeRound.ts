import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { LocalDate } from '../../domain/dates/LocalDate';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ChallengeOutcome } from '../../store/slices/createChallengeSlice';

const INACTIVITY_TIMEOUT_MS = 30 * 60_000;

interface ChallengeRound {
  date: LocalDate;
  /** Set once the answer is saved. */
  outcome?: ChallengeOutcome;
}

/**
 * A round lasts from the first interaction with a question to the end of its reveal, and keeps
 * that question's date on screen past midnight. Without a round, the screen follows today.
 */
export function useChallengeRound() {
  const { clock } = useServices();
  const today = useToday();
  // Unlike focus, this stays true while Rewards is open above the tab.
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Challenge',
  );
  const [round, setRound] = useState<ChallengeRound>();
  const lastInteractionTime = useRef(0);

  const recordInteraction = useCallback(() => {
    lastInteractionTime.current = clock.getCurrentTime().getTime();
    setRound(currentRound => currentRound ?? { date: today });
  }, [clock, today]);

  const endInactiveRound = useCallback(() => {
    const elapsedMs =
      clock.getCurrentTime().getTime() - lastInteractionTime.current;
    // `elapsedMs` is negative after the clock is set back.
    if (Math.abs(elapsedMs) > INACTIVITY_TIMEOUT_MS) {
      setRound(undefined);
    }
  }, [clock]);

  useForegroundEffect(endInactiveRound);
  useEffect(endInactiveRound, [endInactiveRound, today, isTabSelected]);

  useEffect(() => {
    if (!isTabSelected) {
      setRound(currentRound =>
        currentRound?.outcome ? undefined : currentRound,
      );
    }
  }, [isTabSelected]);

  return {
    date: round?.date ?? today,
    round,
    recordInteraction,
    revealOutcome: (outcome: ChallengeOutcome) =>
      setRound({ date: outcome.attempt.date, outcome }),
    endRound: () => setRound(undefined),
  };
}

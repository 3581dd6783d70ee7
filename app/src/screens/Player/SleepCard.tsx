import { useEffect, useState } from 'react';
import { ChoiceChips } from '@/components/ChoiceChips';
import { LabelCard } from '@/components/LabelCard';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';

const MINUTE_MS = 60_000;
const CHOICES = [0, 5, 15, 30, 60].map((value) => ({
  value,
  label: value ? `${value} min` : 'Off',
}));

export function SleepCard() {
  const dispatch = useAppDispatch();
  const sleepAt = useAppSelector(({ listening }) => listening.sleepAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), MINUTE_MS / 12);
    return () => clearInterval(clock);
  }, []);

  function choose(minutes: number) {
    const chosenAt = Date.now();
    setNow(chosenAt);
    dispatch(listeningChanged({ sleepAt: minutes ? chosenAt + minutes * MINUTE_MS : null }));
  }

  const minutesLeft = sleepAt ? Math.max(1, Math.ceil((sleepAt - now) / MINUTE_MS)) : 0;
  return (
    <LabelCard
      icon="moon-outline"
      label="Sleep timer"
      value={sleepAt ? `Pauses in ${minutesLeft} min` : undefined}
    >
      <ChoiceChips label="Sleep timer" choices={CHOICES} value={minutesLeft} onChange={choose} />
    </LabelCard>
  );
}

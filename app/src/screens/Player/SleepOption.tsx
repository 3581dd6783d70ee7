import { useEffect, useState } from 'react';
import { t } from '@/messages';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listeningChanged } from '@/store/listening';
import { ChoiceOption } from './Option';

const MINUTE_MS = 60_000;
const MINUTES = [0, 5, 15, 30, 60];

export function SleepOption() {
  const dispatch = useAppDispatch();
  const { sleepAt, sleepMinutes } = useAppSelector(({ listening }) => listening);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), MINUTE_MS / 12);
    return () => clearInterval(clock);
  }, []);

  function choose(minutes: number) {
    const chosenAt = Date.now();
    setNow(chosenAt);
    const at = minutes ? chosenAt + minutes * MINUTE_MS : null;
    dispatch(listeningChanged({ sleepAt: at, sleepMinutes: minutes }));
  }

  const minutesLeft = sleepAt && Math.max(1, Math.ceil((sleepAt - now) / MINUTE_MS));
  return (
    <ChoiceOption
      icon="moon-outline"
      label={t('player.sleep')}
      summary={minutesLeft ? t('player.pausesIn', { value: minutesLeft }) : undefined}
      choices={MINUTES.map((value) => ({
        value,
        label: value ? t('player.minutes', { value }) : t('player.off'),
      }))}
      value={sleepAt ? sleepMinutes : 0}
      onChange={choose}
    />
  );
}

// The ways into a session. The first is the one that today calls for.
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/study/ButtonRow';
import { t } from '@/messages';
import type { SessionKind } from '@/study/items';
import type { Plan } from '@/study/plans';

export function SessionButtons({
  plan,
  onStart,
}: {
  plan: Plan;
  onStart(kind: SessionKind): void;
}) {
  const practise = { label: t('study.practise'), onPress: () => onStart('practise') };
  if (plan.due > 0) {
    return (
      <ButtonRow>
        <Button
          kind="primary"
          icon="play"
          label={t('study.startSession')}
          onPress={() => onStart('due')}
        />
        <Button {...practise} />
      </ButtonRow>
    );
  }
  return (
    <>
      <Button kind="primary" icon="play" {...practise} />
      <ButtonRow>
        {plan.unstarted > 0 && (
          <Button label={t('study.learnMore')} onPress={() => onStart('more')} />
        )}
        <Button label={t('study.reviewEarly')} onPress={() => onStart('early')} />
      </ButtonRow>
    </>
  );
}

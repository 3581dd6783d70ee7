// What can be changed about a plan at any time.
import { useController, type Control } from 'react-hook-form';
import { ChoiceChips } from '@/components/ChoiceChips';
import { FormField } from '@/components/form/FormField';
import { LabelCard } from '@/components/LabelCard';
import { ValueSlider } from '@/components/ValueSlider';
import { t } from '@/messages';
import { formatNumber } from '@/messages/format';
import { MAX_REPEATS } from '@/playback/options';
import type { HideMode, PlanOptions } from '@/study/plans';

const HIDE_MODES = ['firstWords', 'blank'] as const;

export function OptionFields<Values extends PlanOptions>(props: { control: Control<Values> }) {
  // A form's control is invariant in its values.
  const control = props.control as unknown as Control<PlanOptions>;
  const { field: hideMode } = useController({ control, name: 'hideMode' });
  const { field: repeats } = useController({ control, name: 'repeats' });
  return (
    <>
      <FormField control={control} name="name" label={t('study.name')} />
      <LabelCard icon="eye-off-outline" label={t('study.hideMode')}>
        <ChoiceChips<HideMode>
          label={t('study.hideMode')}
          choices={HIDE_MODES.map((value) => ({ value, label: t(`study.hideModes.${value}`) }))}
          value={hideMode.value}
          onChange={hideMode.onChange}
        />
      </LabelCard>
      <LabelCard icon="repeat" label={t('study.repeats')} value={formatNumber(repeats.value)}>
        <ValueSlider
          label={t('study.repeats')}
          min={1}
          max={MAX_REPEATS}
          value={repeats.value}
          onChange={repeats.onChange}
        />
      </LabelCard>
    </>
  );
}

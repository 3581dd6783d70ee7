import { parseRef } from '@core/reference';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { t } from '@/messages';
import type { ScreenProps } from '@/navigation/routes';
import { studyApi } from '@/store/study';
import { Turns } from './Turns';

const FIRST_AYAH = { surah: 1, ayah: 1 };

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { planId, kind = 'due' } = route.params;
  const from = parseRef(route.params.from ?? '') ?? FIRST_AYAH;
  const query = studyApi.useSessionQuery({ planId, kind, from, screenKey: route.key });
  return (
    <SheetScreen title={query.data?.plan.name ?? t('study.session')}>
      <QueryView query={{ ...query, data: query.currentData }}>
        {(session) => <Turns key={query.requestId} {...session} practising={kind === 'practise'} />}
      </QueryView>
    </SheetScreen>
  );
}

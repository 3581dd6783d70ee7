// Reads and changes the study database, whose code loads on first use.
import type { Study } from '@/study/Study';
import { store } from '.';
import { studyChanged } from './study';

type Work<Result> = (study: Study) => Promise<Result>;

export async function readStudy<Result>(work: Work<Result>): Promise<Result> {
  const { openStudy } = await import('@/study/openStudy');
  return work(await openStudy());
}

export async function changeStudy<Result>(work: Work<Result>): Promise<Result> {
  const result = await readStudy(work);
  store.dispatch(studyChanged());
  return result;
}

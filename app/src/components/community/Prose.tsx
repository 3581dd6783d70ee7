import type { ComponentProps } from 'react';
import { tidyProse } from '@core/communitySchemas';
import { AppText } from '../AppText';

/** What a member wrote. Text from before the limit on lines is held to it here. */
export function Prose({ text, ...rest }: ComponentProps<typeof AppText> & { text: string }) {
  return <AppText {...rest}>{tidyProse(text)}</AppText>;
}

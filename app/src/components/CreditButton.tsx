// Opens the credit and terms of a recording or a translation.
import { useState } from 'react';
import { t } from '@/messages';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';

interface Props {
  name: string;
  credit?: string;
  terms?: string;
}

export function CreditButton({ name, credit, terms }: Props) {
  const [open, setOpen] = useState(false);
  if (!credit && !terms) return null;
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={t('library.creditAndTermsFor', { name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('library.creditAndTerms')} onClose={() => setOpen(false)}>
          <AppText variant="label">{name}</AppText>
          {credit ? <AppText selectable>{credit}</AppText> : null}
          {terms ? <AppText selectable>{terms}</AppText> : null}
        </Dialog>
      )}
    </>
  );
}

// Each language is offered under its own name, so that anyone can find the way back.
import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { LabelCard } from '@/components/LabelCard';
import { MenuItem } from '@/components/MenuItem';
import { t } from '@/messages';
import { LANGUAGES } from '@/messages/catalogues';
import type { Settings } from '@/store/settings';

interface Props {
  value: Settings['language'];
  onChange(value: Settings['language']): void;
}

export function LanguageCard({ value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const choices = [{ code: null, name: t('settings.deviceLanguage') }, ...LANGUAGES];
  return (
    <>
      <LabelCard
        icon="globe-outline"
        label={t('settings.language')}
        value={t('common.languageName')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t('settings.language')} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {choices.map(({ code, name }) => (
              <MenuItem
                key={name}
                role="radio"
                aria-checked={code === value}
                icon={code === value ? 'radio-button-on' : 'radio-button-off'}
                label={name}
                onPress={() => {
                  setOpen(false);
                  onChange(code);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

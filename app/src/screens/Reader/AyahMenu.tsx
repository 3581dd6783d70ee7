import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { MenuItem } from '@/components/MenuItem';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import type { Ayah } from '@/quran/surahText';
import type { AyahActions } from './useAyahActions';

interface Props {
  ayah: Ayah;
  actions: AyahActions;
  onClose(): void;
}

export function AyahMenu({ ayah, actions, onClose }: Props) {
  return (
    <Dialog title={nameRef(ayah)} onClose={onClose}>
      <AppText variant="caption" style={{ textAlign: 'center' }}>
        {t('reader.ayahPlace', { juz: ayah.juz, page: ayah.page })}
      </AppText>
      {Object.values(actions).map(({ label, icon, run }) => (
        <MenuItem
          key={label}
          label={label}
          icon={icon}
          onPress={() => {
            onClose();
            run(ayah);
          }}
        />
      ))}
    </Dialog>
  );
}

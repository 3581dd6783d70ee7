// Leads back to the notes that were typed and never saved.
import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/components/Icon';
import { RuledRow } from '@/components/RuledRow';
import { t } from '@/messages';
import { nameRef } from '@/messages/places';
import { useAppSelector } from '@/store/hooks';

export function DraftRows() {
  const navigation = useNavigation();
  const drafts = useAppSelector(({ noteDrafts }) => noteDrafts.bySubject);
  return Object.entries(drafts).map(([key, { surah, ayah, id }]) => (
    <RuledRow
      key={key}
      leading={<Icon name="create-outline" />}
      title={t('study.draftOn', { ayah: nameRef({ surah, ayah }) })}
      onPress={() => navigation.navigate('Note', { surah, ayah, ...(id && { id }) })}
    />
  ));
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Author } from '@core/community';
import { pickAvatar } from '@/community/pickAvatar';
import { Button } from '@/components/Button';
import { Avatar } from '@/components/community/Avatar';
import { ErrorNote } from '@/components/ErrorNote';
import { t } from '@/messages';
import { describeFailure } from '@/messages/describeFailure';
import { communityApi } from '@/store/community';
import { space } from '@/theme/metrics';

export function AvatarEditor({ member }: { member: Author }) {
  const [upload, { isLoading }] = communityApi.useUploadAvatarMutation();
  const [problem, setProblem] = useState<string>();
  async function change() {
    setProblem(undefined);
    try {
      const picture = await pickAvatar();
      if (picture) await upload(picture).unwrap();
    } catch (error) {
      setProblem(describeFailure(error));
    }
  }
  return (
    <View style={styles.editor}>
      <Avatar of={member} size={88} />
      <Button
        icon="image-outline"
        label={t('community.changePicture')}
        busy={isLoading}
        onPress={change}
      />
      <ErrorNote message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.s, alignItems: 'center' } });

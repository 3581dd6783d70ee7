import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { radius, space, TOUCH } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import type { Credit } from './bundledCredits';

export function CreditCard({ name, notice, links = [] }: Credit) {
  return (
    <View style={[styles.card, { backgroundColor: usePalette().card }]}>
      <AppText variant="label">{name}</AppText>
      {notice ? <AppText variant="caption">{notice}</AppText> : null}
      {links.map((url) => (
        <Tappable key={url} role="link" onPress={() => Linking.openURL(url)} style={styles.link}>
          <AppText variant="caption" style={styles.underlined}>
            {url.replace('https://', '')}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.xs, borderRadius: radius.card },
  link: { minHeight: TOUCH, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

// What a new member agrees to.
import { useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/community/Card';
import { MenuItem } from '@/components/MenuItem';
import { QueryView } from '@/components/QueryView';
import { t } from '@/messages';
import { communityApi } from '@/store/community';

export function Agreement() {
  const navigation = useNavigation();
  return (
    <QueryView query={communityApi.usePoliciesQuery()}>
      {({ rules, contact }) => (
        <>
          <Card>
            <AppText variant="caption" tone="ink" numberOfLines={10}>
              {rules ?? t('community.defaultPolicies.rules')}
            </AppText>
            <AppText variant="caption" tone="accent">
              {t('community.agreement')}
            </AppText>
            {contact ? (
              <AppText selectable variant="caption" tone="ink">
                {t('community.contactAt', { contact })}
              </AppText>
            ) : null}
          </Card>
          <MenuItem
            icon="document-text-outline"
            label={t('community.policies')}
            onPress={() => navigation.navigate('Policies')}
          />
        </>
      )}
    </QueryView>
  );
}

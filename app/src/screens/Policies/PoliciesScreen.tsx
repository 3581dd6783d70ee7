// The rules, the privacy page and the contact. It needs no account.
import { Fragment } from 'react';
import { POLICY_NAMES } from '@core/community';
import { AppText } from '@/components/AppText';
import { QueryView } from '@/components/QueryView';
import { SheetScreen } from '@/components/SheetScreen';
import { t } from '@/messages';
import { communityApi } from '@/store/community';

export function PoliciesScreen() {
  return (
    <SheetScreen scroll title={t('community.policies')}>
      <QueryView query={communityApi.usePoliciesQuery()}>
        {(policies) =>
          POLICY_NAMES.map((name) => (
            <Fragment key={name}>
              <AppText role="heading" variant="title">
                {t(`community.policyTitles.${name}`)}
              </AppText>
              <AppText selectable>
                {policies[name] ?? t(`community.defaultPolicies.${name}`)}
              </AppText>
            </Fragment>
          ))
        }
      </QueryView>
    </SheetScreen>
  );
}

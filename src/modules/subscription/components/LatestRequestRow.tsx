import type { SubscriptionRequest } from '@corsia/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';

import { useRequestDescription } from '../hooks/useRequestDescription';
import { useSubscriptionRequests } from '../hooks/useSubscriptionRequests';

function RequestRow({
  request,
}: {
  request: SubscriptionRequest;
}): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { title, badge } = useRequestDescription(request);

  return (
    <ListGroup>
      <ListRow
        title={t('requests.title')}
        subtitle={title}
        badge={badge}
        onPress={() => navigation.navigate('SubscriptionRequests')}
      />
    </ListGroup>
  );
}

export function LatestRequestRow(): ReactElement | null {
  const request = useSubscriptionRequests().data?.[0];
  return request ? <RequestRow request={request} /> : null;
}

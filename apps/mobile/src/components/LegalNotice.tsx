import type { ReactNode } from 'react';

import { useApp } from '../app/AppContext';
import { useNetworkQuery } from '../queries/useNetworkQuery';
import { Card } from './base/Card';
import { Icon } from './base/Icon';
import { ListRow } from './base/ListRow';
import { Text } from './base/Text';

/** The disclaimer, and the attribution that the region's data licences require. */
export function LegalNotice(): ReactNode {
  const { dialogs, monitoring } = useApp().device;
  const region = useNetworkQuery().data?.region;
  return (
    <Card>
      <Text variant="detail" color="text" padding="l">
        Departure Tracker is unofficial. It is not affiliated with or endorsed by{' '}
        {region?.operatorName ?? 'the transit operator'}. Times come from licensed data, with no
        warranty of accuracy.
      </Text>
      {region?.attribution.map(({ text, url }) =>
        url ? (
          <ListRow
            key={text}
            role="link"
            onPress={() => void dialogs.openUrl(url).catch(monitoring.captureError)}
          >
            <Text variant="caption" color="accent" flex={1}>
              {text}
            </Text>
            <Icon name="external-link" size={16} colour="accent" />
          </ListRow>
        ) : (
          <Text key={text} variant="caption" paddingHorizontal="l" paddingVertical="m">
            {text}
          </Text>
        ),
      )}
    </Card>
  );
}

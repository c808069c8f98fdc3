import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { Card } from '../../../components/Card';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Row';
import { SafetyBadge } from '../../../components/SafetyBadge';
import { Text } from '../../../components/Text';
import { appCacheBytes } from '../../../domain/apps';
import { countText, sizeText } from '../../../domain/wording';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** No app may clear another's cache, so this card leads to where the owner can. */
export function CacheRecommendation() {
  const navigation = useNavigation();
  const { data = [] } = useLiveQuery(({ apps }) => apps.list(), null, ['device']);
  const cached = data.filter((app) => appCacheBytes(app) > 0);
  if (cached.length === 0) return null;
  return (
    <Card>
      <Row spread wrap>
        <Row>
          <SafetyBadge safety="safe" />
          <Text variant="caption" tone="muted">
            {countText(cached.length, 'app')}
          </Text>
        </Row>
        <Text variant="label" tone="orange">
          {sizeText(sumBy(cached, appCacheBytes))}
        </Text>
      </Row>
      <Text>
        Caches that apps can make again. Only you can clear them, from each app’s page in Android.
      </Text>
      <PillButton
        kind="quiet"
        label="See apps"
        onPress={() => navigation.navigate('Tabs', { screen: 'Apps', params: { sort: 'cache' } })}
      />
    </Card>
  );
}

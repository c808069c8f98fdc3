import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { Pending } from '../../shell/Pending';
import { RecommendationCard } from './RecommendationCard';
import { useCards } from './useCards';

const SHOWN = 3;

export function TopRecommendations() {
  const navigation = useNavigation();
  const { query, open } = useCards();
  if (query.error) return <Pending query={query} />;
  if (open.length === 0) return null;
  return (
    <>
      <Row spread wrap>
        <Text role="heading" variant="subheading">
          Recommended
        </Text>
        <TextButton
          label="See all"
          spoken="See all recommendations"
          onPress={() => navigation.navigate('Tabs', { screen: 'Recommendations' })}
        />
      </Row>
      {open.slice(0, SHOWN).map((card) => (
        <RecommendationCard key={card.id} card={card} />
      ))}
    </>
  );
}

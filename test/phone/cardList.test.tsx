import './nativeViews';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { CardList } from '../../components/CardList';
import { LIGHT } from '../../theme/tokens';

const NumberList = ({ items }) => (
  <ThemeProvider theme={LIGHT}>
    <CardList
      items={items}
      keyOf={String}
      renderItem={(item) => <Text testID="row">{item}</Text>}
    />
  </ThemeProvider>
);

const getRenderedItems = () => screen.queryAllByTestId('row').map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// Without its patch, FlashList throws "index out of bounds, not enough layouts".
test('a late layout event from a removed row is ignored', () => {
  render(<NumberList items={[0, 1, 2]} />);
  const [lastCell] = screen.root.findAll(({ props }) => props.index === 2 && props.onLayout);
  const { onLayout } = lastCell.props;
  screen.rerender(<NumberList items={[0]} />);

  act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 80 } } }));

  expect(getRenderedItems()).toEqual([0]);
});

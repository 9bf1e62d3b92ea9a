import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createLazyView } from './createLazyView';

test('loads nothing before the first render', () => {
  const loadView = jest.fn();

  createLazyView(loadView);

  expect(loadView).not.toHaveBeenCalled();
});

test('renders the loaded view with its props', async () => {
  const LazyText = createLazyView(async () => Text);

  render(<LazyText>Milano</LazyText>);

  expect(await screen.findByText('Milano')).toBeOnTheScreen();
});

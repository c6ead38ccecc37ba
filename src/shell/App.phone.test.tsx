import { render, screen } from '@testing-library/react-native';
import { App } from './App';

test('a first launch opens on the download', async () => {
  render(<App />);
  expect(await screen.findByLabelText('Planner', { includeHiddenElements: true })).toBeTruthy();
});

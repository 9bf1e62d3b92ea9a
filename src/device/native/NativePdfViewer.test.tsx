import { render, screen } from '@testing-library/react-native';
import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer() {
  const props = { onEndReached: jest.fn(), onError: jest.fn() };
  render(
    <NativePdfViewer
      {...props}
      uri="file:///contract.pdf"
      accessibilityLabel="Contract"
    />,
  );
  return { ...props, pdf: screen.root.findByType('Pdf').props };
}

test('has not reached the end before the last page', () => {
  const { pdf, onEndReached } = renderViewer();

  pdf.onLoadComplete(3);
  pdf.onPageChanged(2, 3);

  expect(onEndReached).not.toHaveBeenCalled();
});

test('reaches the end on the last page', () => {
  const { pdf, onEndReached } = renderViewer();

  pdf.onPageChanged(3, 3);

  expect(onEndReached).toHaveBeenCalledTimes(1);
});

test('reaches the end of a one-page document on load', () => {
  const { pdf, onEndReached } = renderViewer();

  pdf.onLoadComplete(1);

  expect(onEndReached).toHaveBeenCalledTimes(1);
});

test('reports a corrupt document', () => {
  const { pdf, onError } = renderViewer();

  pdf.onError(new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});

test('turns off the library default of trusting every certificate', () => {
  expect(renderViewer().pdf.trustAllCerts).toBe(false);
});

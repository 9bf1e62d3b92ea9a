import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/app/renderApp';
import { Calendar } from './Calendar';

function renderCalendar(props) {
  return renderWithProviders(
    <Calendar startDate="2027-01-14" minDate="2027-01-11" {...props} />,
  );
}

test('marks every day of the range', async () => {
  await renderCalendar({ endDate: '2027-01-16' });

  expect(
    screen
      .getAllByRole('checkbox', { checked: true })
      .map(day => day.props.accessibilityLabel),
  ).toEqual([
    'Thursday 14 January 2027',
    'Friday 15 January 2027',
    'Saturday 16 January 2027',
  ]);
});

test('disables the days outside minDate and maxDate', async () => {
  await renderCalendar({ maxDate: '2027-01-20' });

  expect(screen.getAllByRole('checkbox', { disabled: false })).toHaveLength(10);
});

test('cannot go back before the month of minDate', async () => {
  await renderCalendar();

  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('selects a day of the next month', async () => {
  const onSelectDate = jest.fn();
  await renderCalendar({ onSelectDate });

  fireEvent.press(screen.getByLabelText('Next month'));
  fireEvent.press(screen.getByText('28'));

  expect(onSelectDate).toHaveBeenCalledWith('2027-02-28');
});
